import en from '../../../src/i18n/locales/en.json';
import { buildSessionsCsv } from '../../../src/presenters/sessionsCsv';
import { setClock } from '../../utils/clock';
import { buildIncompleteSession, buildSession } from '../../utils/sessions';

const { sessionsCsv, timesOfDay } = en;
const LABELS = { ...sessionsCsv, sources: en.history.sources, timesOfDay };

function buildLines(sessions, options) {
  return buildSessionsCsv(sessions, { labels: LABELS, language: 'en', ...options }).split('\r\n');
}

test('the file starts with a byte order mark and the header', () => {
  expect(buildLines([])[0]).toBe(
    '\uFEFFDate,Time,Time of day,Duration (seconds),Target (seconds),Completed,Flossed,Areas brushed,Source',
  );
});

test('each session is one row, oldest first', () => {
  const sessions = [
    buildIncompleteSession('2027-01-21T21:35'),
    buildSession('2027-01-20T07:05', { flossed: true }),
  ];

  expect(buildLines(sessions).slice(1)).toEqual([
    '2027-01-20,07:05,Morning,120,120,Yes,Yes,12,Guided timer',
    '2027-01-21,21:35,Evening,50,120,No,No,5,Guided timer',
  ]);
});

test('a session that the timer did not guide has no area count', () => {
  const session = buildSession('2027-01-20T13:00', { source: 'manual', areasDone: 0 });

  expect(buildLines([session])[1]).toBe('2027-01-20,13:00,Afternoon,120,120,Yes,No,,Added by hand');
});

test('the date and time are those of the zone in which the session was recorded', () => {
  const session = buildSession('2027-01-20T00:30');
  setClock('2027-01-22T12:00', 'America/Los_Angeles');

  expect(buildLines([session])[1]).toMatch(/^2027-01-20,00:30,/);
});

test.each([
  ['en', ','],
  ['zh', ','],
  ['hi', ','],
  ['de', ';'],
  ['fr', ';'],
  ['es', ';'],
])('the delimiter for %s is "%s"', (language, expectedDelimiter) => {
  const [, row] = buildLines([buildSession('2027-01-20T07:05')], { language });

  expect(row.split(expectedDelimiter)).toHaveLength(9);
});

test.each(['=1+1', '+1', '-1', '@A1'])('the text %s is escaped, so it is not a formula', (yes) => {
  const [, row] = buildLines([buildSession('2027-01-20T07:05')], { labels: { ...LABELS, yes } });

  expect(row).toContain(`,"'${yes}",`);
});
