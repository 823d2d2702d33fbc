export function createFakeAppIcon(initialState) {
  return { state: { ...initialState } };
}
