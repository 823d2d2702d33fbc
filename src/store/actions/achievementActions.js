export function createAchievementActions({ store }) {
  return {
    /** Each of `awards` is `{ milestone }` or `{ badgeId }`. */
    markAwardsSeen(awards) {
      const badgeIds = awards.map((award) => award.badgeId);
      store.setState(({ achievements, milestones }) => ({
        achievements: achievements.map((achievement) =>
          badgeIds.includes(achievement.id) ? { ...achievement, seen: true } : achievement,
        ),
        milestones: milestones.map((milestone) => ({ ...milestone, seen: true })),
      }));
    },
  };
}
