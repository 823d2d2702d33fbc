export function createFakeImageSharing(initialState) {
  return { state: { ...initialState } };
}
