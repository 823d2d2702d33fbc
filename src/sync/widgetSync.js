export function startWidgetSync() {
  return () => {};
}
