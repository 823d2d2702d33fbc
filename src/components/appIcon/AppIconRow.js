export function AppIconRow() {
  return null;
}
