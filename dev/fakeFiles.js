export function createFakeFiles(initialState) {
  return { state: { ...initialState } };
}
