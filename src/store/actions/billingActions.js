export function createBillingActions() {
  return {};
}
