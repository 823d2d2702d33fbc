export function createAchievementActions({ store }) {
  return {
    /** Each of `awards` is `{ milestone }` or `{ badgeId }`. */
    markAwardsSeen(awards) {
      const badgeIds = awards.map((award) => award.badgeId);
      store.setState(({ achievements, pendingMilestone }) => ({
        achievements: achievements.map((achievement) =>
          badgeIds.includes(achievement.id) ? { ...achievement, seen: true } : achievement,
        ),
        pendingMilestone: awards.some((award) => award.milestone) ? null : pendingMilestone,
      }));
    },
  };
}
