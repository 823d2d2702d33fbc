export function createFakeWidgets(initialState) {
  return { state: { ...initialState } };
}
