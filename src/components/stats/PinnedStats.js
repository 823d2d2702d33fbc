export function PinnedStats() {
  return null;
}
