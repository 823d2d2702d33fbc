export function createHealthStore() {
  return {};
}
