import { listNewMilestones } from './milestones';
import { listSessionRuns } from './statistics';

/**
 * Returns the `sessions` and `milestones` of stored or restored collections in format version 2.
 * A version 1 session takes the `dayStartHour` stored with it, so it stays on the same day.
 * A list that needs no change is returned as it is.
 */
export function upgradeHistory({ sessions, milestones, preferences: { dayStartHour } }, now) {
  const upgradedSessions = sessions.some((session) => session.dayStartHour === undefined)
    ? sessions.map((session) => ({ dayStartHour, ...session }))
    : sessions;
  if (milestones.length > 0) return { sessions: upgradedSessions, milestones };

  const runs = listSessionRuns(upgradedSessions, now);
  const pastMilestones = listNewMilestones(milestones, { previousRuns: [], runs });
  return {
    sessions: upgradedSessions,
    milestones: pastMilestones.length > 0 ? pastMilestones : milestones,
  };
}
