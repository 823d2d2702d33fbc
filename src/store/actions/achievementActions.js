export function createAchievementActions() {
  return {};
}
