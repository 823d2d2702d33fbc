export function evaluateAchievements(achievements) {
  return achievements;
}
