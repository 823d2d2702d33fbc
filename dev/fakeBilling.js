export function createFakeBilling(initialState) {
  return { state: { ...initialState } };
}
