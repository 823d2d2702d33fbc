export function startEntitlementSync() {
  return () => {};
}
