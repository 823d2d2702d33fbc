export function ManageSubscriptionRow() {
  return null;
}
