export function createHealthActions() {
  return {};
}
