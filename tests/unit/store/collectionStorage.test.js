import { readCollection } from '../../../src/store/collectionStorage';
import { buildVisitRecord } from '../../utils/care';
import { buildDailySessions } from '../../utils/sessions';

const sessionsText = JSON.stringify(buildDailySessions('2027-01-21', 100));
const recordStart = sessionsText.indexOf('{', sessionsText.length / 2);

function readText(collectionName, text) {
  return readCollection({ getItem: async () => text }, collectionName);
}

function replaceRange(start, length, replacement) {
  return sessionsText.slice(0, start) + replacement + sessionsText.slice(start + length);
}

test.each([
  ['64 NUL characters in a record', replaceRange(recordStart + 20, 64, '\0'.repeat(64))],
  ['a missing quotation mark', replaceRange(recordStart + 4, 1, '')],
  ['a missing closing brace', replaceRange(recordStart - 2, 1, '')],
  ['a truncated last record', sessionsText.slice(0, -50)],
])('keeps 99 of 100 sessions from text with %s', async (_damage, text) => {
  const { value } = await readText('sessions', text);

  expect(value).toHaveLength(99);
});

test('keeps a care record whose note has braces and quotation marks', async () => {
  const record = buildVisitRecord('2026-11-03', 'She said {"fine"}, twice');

  const { value } = await readText('careRecords', JSON.stringify([record]).slice(0, -1));

  expect(value).toMatchObject([record]);
});

test('keeps the whole elements of truncated flossDates', async () => {
  const { value } = await readText('flossDates', '["2027-01-01","2027-01-02","2027-01');

  expect(value).toEqual(['2027-01-01', '2027-01-02']);
});
