export function createCareActions() {
  return {};
}
