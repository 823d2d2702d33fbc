export function createFakeHealth(initialState) {
  return { state: { ...initialState } };
}
