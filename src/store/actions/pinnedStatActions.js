export function createPinnedStatActions() {
  return {};
}
