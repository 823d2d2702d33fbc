export function createAppIcon() {
  return {};
}
