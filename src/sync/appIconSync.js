export function startAppIconSync() {
  return () => {};
}
