/** Files are `{ name, text }`. The picker returns `state.fileToPick`, and null cancels it. */
export function createFakeFiles() {
  const state = { sharedFiles: [], fileToPick: null, copyNames: [] };
  return {
    async shareFile(file) {
      state.copyNames.push(file.name);
      state.sharedFiles.push(file);
    },
    async pickFile() {
      if (!state.fileToPick) return null;
      const { name, text } = state.fileToPick;
      state.copyNames.push(name);
      return { name, sizeBytes: new TextEncoder().encode(text).length, readText: async () => text };
    },
    async deleteCopies() {
      state.copyNames = [];
    },

    // Test controls
    state,
  };
}
