export function createBrowserFiles(initialState) {
  return { state: { ...initialState } };
}
