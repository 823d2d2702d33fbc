import { buildSessionsCsv } from '../../../src/presenters/sessionsCsv';
import { setClock } from '../../utils/clock';
import { buildIncompleteSession, buildSession, buildStatistics } from '../../utils/sessions';
import { CSV_LABELS } from '../../utils/sessionsCsv';

function buildLines(sessions, { flossDates, labels = CSV_LABELS, language = 'en' } = {}) {
  const statistics = buildStatistics(sessions, { flossDates });
  return buildSessionsCsv(statistics, { labels, language }).split('\r\n');
}

function buildRows(sessions, options) {
  return buildLines(sessions, options).slice(1);
}

test('the file starts with a byte order mark and the header', () => {
  expect(buildLines([])[0]).toBe(
    '\uFEFFDate,Time,Time of day,Duration (seconds),Target (seconds),Completed,Flossed,Areas brushed,Source,Counts toward',
  );
});

describe('session rows', () => {
  test('are in ascending order of start', () => {
    const sessions = [
      buildIncompleteSession('2027-01-21T21:35'),
      buildSession('2027-01-21T13:00'),
      buildSession('2027-01-20T07:05', { flossed: true }),
    ];

    expect(buildRows(sessions)).toEqual([
      '2027-01-20,07:05,Morning,120,120,Yes,Yes,12,Guided timer,2027-01-20',
      '2027-01-21,13:00,Afternoon,120,120,Yes,No,12,Guided timer,2027-01-21',
      '2027-01-21,21:35,Evening,50,120,No,No,5,Guided timer,2027-01-21',
    ]);
  });

  test('have an empty area count when source is manual', () => {
    const session = buildSession('2027-01-20T13:00', { source: 'manual', areasDone: 0 });

    expect(buildRows([session])).toEqual([
      '2027-01-20,13:00,Afternoon,120,120,Yes,No,,Added by hand,2027-01-20',
    ]);
  });

  test('have the date and time of the zone in which the session was recorded', () => {
    const session = buildSession('2027-01-20T00:30');
    setClock('2027-01-22T12:00', 'America/Los_Angeles');

    expect(buildRows([session])[0]).toMatch(/^2027-01-20,00:30,/);
  });

  test('count a 00:30 session with dayStartHour 4 toward the day before its date', () => {
    const session = buildSession('2027-01-20T00:30', { dayStartHour: 4 });

    expect(buildRows([session])).toEqual([
      '2027-01-20,00:30,Evening,120,120,Yes,No,12,Guided timer,2027-01-19',
    ]);
  });
});

describe('a date in flossDates', () => {
  const flossDates = ['2027-01-20'];
  const flossRow = '2027-01-20,,,,,,Yes,,Floss only,2027-01-20';

  test('is a "Floss only" row when the day has no session', () => {
    expect(buildRows([], { flossDates })).toEqual([flossRow]);
  });

  test('is a "Floss only" row after a session with flossed false', () => {
    expect(buildRows([buildSession('2027-01-20T07:05')], { flossDates })).toEqual([
      '2027-01-20,07:05,Morning,120,120,Yes,No,12,Guided timer,2027-01-20',
      flossRow,
    ]);
  });

  test('adds no row when a session of that day has flossed true', () => {
    const sessions = [buildSession('2027-01-20T07:05', { flossed: true })];

    expect(buildRows(sessions, { flossDates })).toHaveLength(1);
  });
});

test.each([
  ['en', ','],
  ['zh', ','],
  ['hi', ','],
  ['de', ';'],
  ['fr', ';'],
  ['es', ';'],
])('the delimiter for language %s is "%s"', (language, expectedDelimiter) => {
  const [row] = buildRows([buildSession('2027-01-20T07:05')], { language });

  expect(row.split(expectedDelimiter)).toHaveLength(10);
});

test.each(['=1+1', '+1', '-1', '@A1'])('the formula %s is escaped with an apostrophe', (yes) => {
  const [row] = buildRows([buildSession('2027-01-20T07:05')], { labels: { ...CSV_LABELS, yes } });

  expect(row).toContain(`,"'${yes}",`);
});
