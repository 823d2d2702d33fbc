export function CareNotice() {
  return null;
}
