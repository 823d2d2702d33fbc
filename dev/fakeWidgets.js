function hasStarted({ start: { year, month, day, hour } }) {
  return new Date(year, month - 1, day, hour) <= new Date();
}

export function createFakeWidgets() {
  const state = { snapshot: null };
  return {
    writeSnapshot(snapshot) {
      state.snapshot = snapshot;
    },
    clearSnapshot() {
      state.snapshot = null;
    },

    // Test controls
    state,
    /** Returns the entry that SnapshotProvider.swift selects at the device's time and zone. */
    getVisibleEntry() {
      const { entries } = state.snapshot;
      return entries.findLast(hasStarted) ?? entries[0];
    },
  };
}
