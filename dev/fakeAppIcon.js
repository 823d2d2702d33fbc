export function createFakeAppIcon() {
  const state = { iconId: 'honey', alertCount: 0, isInBackground: false };
  return {
    getIconId: () => state.iconId,
    async setIconId(iconId) {
      if (state.isInBackground) throw new Error(`Cannot set iconId ${iconId} in the background`);
      state.iconId = iconId;
      state.alertCount += 1;
    },

    // Test controls
    state,
  };
}
