export function HealthRow() {
  return null;
}
