import { AREA_COUNT, AREA_IDS } from '../src/domain/areas';
import { createLocalDate, getDayIndex, listRecentDayIndexes } from '../src/domain/days';
import { createSession } from '../src/domain/sessions';

const TARGET_SEC = 120;

const ROUTINE = [
  { firstMinute: 400, spreadMin: 110, probability: 0.92, flossProbability: 0.08 },
  { firstMinute: 750, spreadMin: 100, probability: 0.14, flossProbability: 0 },
  { firstMinute: 1240, spreadMin: 130, probability: 0.86, flossProbability: 0.68 },
];

// Park-Miller generator: the same seed yields the same history.
function createRandomGenerator(seed) {
  let state = seed;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

function generateSession({ dayIndex, slot, canBeIncomplete, getRandom }) {
  const minuteOfDay = slot.firstMinute + Math.floor(getRandom() * slot.spreadMin);
  const startDate = createLocalDate(dayIndex, minuteOfDay);
  const maxShortfallSec = canBeIncomplete && getRandom() < 0.25 ? 80 : 20;
  const shortfallSec = getRandom() < 0.3 ? Math.ceil(getRandom() * maxShortfallSec) : 0;
  const durationSec = TARGET_SEC - shortfallSec;
  return createSession({
    id: `00000000-0000-4000-8000-${String(dayIndex * 1440 + minuteOfDay).padStart(12, '0')}`,
    source: 'app',
    startDate,
    durationSec,
    targetSec: TARGET_SEC,
    unfinishedAreaIds: AREA_IDS.slice(Math.floor((durationSec * AREA_COUNT) / TARGET_SEC)),
    flossed: getRandom() < slot.flossProbability,
    now: startDate,
  });
}

/**
 * Generates the sessions of the `dayCount` days up to `now`. Every past day is active except those
 * `missedDaysAgo`. With `isEverySlotUsed`, each day has three sessions.
 */
export function generateHistory({ now, dayCount, missedDaysAgo = [], isEverySlotUsed, seed = 7 }) {
  const getRandom = createRandomGenerator(seed);
  const todayIndex = getDayIndex(now);

  function generateDay(dayIndex) {
    const slots = ROUTINE.filter((slot) => isEverySlotUsed || getRandom() < slot.probability);
    return (slots.length > 0 ? slots : [ROUTINE[0]]).map((slot, slotIndex) =>
      generateSession({ dayIndex, slot, canBeIncomplete: slotIndex > 0, getRandom }),
    );
  }

  return listRecentDayIndexes(todayIndex, dayCount)
    .filter((dayIndex) => !missedDaysAgo.includes(todayIndex - dayIndex))
    .flatMap(generateDay)
    .filter((session) => Date.parse(session.startedAt) <= now.getTime());
}
