export function createFakeNotifier(initialState) {
  const state = { permission: 'undetermined', ...initialState };
  return { state, addPressListener: () => () => {}, requestPermission: async () => 'granted' };
}
