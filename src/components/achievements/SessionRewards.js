export function SessionRewards() {
  return null;
}
