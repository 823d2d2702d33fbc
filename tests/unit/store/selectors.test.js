import { getDefaultValues } from '../../../src/store/collections';
import { selectStatistics } from '../../../src/store/selectors';
import { buildSession } from '../../utils/sessions';

describe('selectStatistics', () => {
  const session = buildSession('2027-01-21T08:00');
  const state = {
    ...getDefaultValues(['flossDates', 'preferences']),
    sessions: [session],
    nowMs: new Date('2027-01-22T20:00').getTime(),
    deviceSettings: { firstWeekday: 1 },
  };

  // The widget and reminder syncs run again whenever this selector returns a new object.
  test.each([
    ['preferences.theme', { preferences: { ...state.preferences, theme: 'dark' } }],
    ['nowMs within the same day', { nowMs: new Date('2027-01-22T23:59').getTime() }],
    ["a session's healthSampleId", { sessions: [{ ...session, healthSampleId: 'sample-1' }] }],
  ])('returns the memoized result after a change of %s', (_, changes) => {
    const statistics = selectStatistics(state);

    expect(selectStatistics({ ...state, ...changes })).toBe(statistics);
  });

  test.each([
    ["a session's flossed", { sessions: [{ ...session, flossed: true }] }, { flossDayCount: 1 }],
    ['the session count', { sessions: [] }, { activeDayCount: 0 }],
    ['flossDates', { flossDates: ['2027-01-22'] }, { flossDayCount: 1 }],
    ['the day of nowMs', { nowMs: new Date('2027-01-23T00:00').getTime() }, { currentStreak: 0 }],
    ['firstWeekday', { deviceSettings: { firstWeekday: 0 } }, { firstWeekday: 0 }],
    ['dayStartHour', { preferences: { dayStartHour: 4 } }, { dayStartHour: 4 }],
  ])('recomputes after a change of %s', (_, changes, expectedFields) => {
    selectStatistics(state);

    expect(selectStatistics({ ...state, ...changes })).toMatchObject(expectedFields);
  });
});
