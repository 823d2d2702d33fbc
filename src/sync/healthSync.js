export function startHealthSync() {
  return () => {};
}
