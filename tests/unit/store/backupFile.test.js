import { createProState } from '../../../dev/createProState';
import { DEFAULT_PLAN } from '../../../src/domain/plan';
import { parseBackup, readBackupFile } from '../../../src/store/backupFile';
import { buildBackupText, buildTestBackup } from '../../utils/backups';
import { buildSession } from '../../utils/sessions';

const session = buildSession('2027-01-20T08:00');
const careRecord = {
  id: 'care',
  kind: 'dentist_visit',
  date: '2026-11-03',
  note: 'Zähne "牙" दाँत',
};
const collections = { sessions: [session], careRecords: [careRecord] };

function buildJson(changes) {
  return { ...JSON.parse(buildBackupText(collections)), ...changes };
}

function parseChangedBackup(changes) {
  return parseBackup(JSON.stringify(buildJson(changes)));
}

test.each([
  ['as exported', (json) => JSON.stringify(json)],
  ['with a byte order mark', (json) => `\uFEFF${JSON.stringify(json)}`],
  ['with tabs and CRLF', (json) => JSON.stringify(json, null, '\t').replaceAll('\n', '\r\n')],
  ['between blank lines', (json) => `\n\n${JSON.stringify(json)}\n\n`],
  [
    'with reordered keys',
    (json) => JSON.stringify(Object.fromEntries(Object.entries(json).reverse())),
  ],
])('parseBackup returns the exported data for a file %s', (_, formatJson) => {
  expect(parseBackup(formatJson(buildJson()))).toEqual({ backup: buildTestBackup(collections) });
});

test.each(['entitlement', 'healthQueue', 'healthAccess', 'installation', 'damageReports'])(
  'a backup omits the collection %s',
  (collectionName) => {
    expect(buildJson()).not.toHaveProperty(collectionName);
  },
);

test('parseBackup drops an entitlement and healthSyncEnabled that were added to the file', () => {
  const { entitlement } = createProState(new Date());
  const preferences = { ...buildJson().preferences, healthSyncEnabled: true };

  expect(parseChangedBackup({ entitlement, preferences }).backup).toEqual(
    buildTestBackup(collections),
  );
});

describe('failures', () => {
  test.each(['', ' \r\n', '\uFEFF'])('the text %j gives failure empty', (text) => {
    expect(parseBackup(text)).toEqual({ failure: 'empty' });
  });

  test.each(['null', '42', '[]', '{"version":1}', '{"format":"other"}', 'Date,Time', '%PDF-1.7'])(
    'the text %j gives failure foreign',
    (text) => {
      expect(parseBackup(text)).toEqual({ failure: 'foreign' });
    },
  );

  test('every prefix that includes the format name gives failure truncated', () => {
    const text = buildBackupText(collections);
    const failures = new Set();

    for (let length = '{"format":"glint-backup"'.length; length < text.length; length += 1) {
      failures.add(parseBackup(text.slice(0, length)).failure);
    }

    expect([...failures]).toEqual(['truncated']);
  });

  test('version 3 gives failure newer, even with an unknown structure', () => {
    expect(parseChangedBackup({ version: 3, sessions: {} })).toEqual({ failure: 'newer' });
  });

  test.each([
    [['version'], { version: undefined }],
    [['sessions'], { sessions: undefined }],
    [
      ['sessions', 1, 'startedAt'],
      { sessions: [session, { ...session, startedAt: '2027-02-30' }] },
    ],
    [['plan', 'targetSec'], { plan: { ...DEFAULT_PLAN, targetSec: 9000 } }],
    [['flossDates', 0], { flossDates: ['2027-02-30'] }],
    [['careRecords'], { careRecords: [careRecord, careRecord] }],
    [
      ['pinnedStats'],
      { pinnedStats: [0, 1].map((position) => ({ statId: 'activity', position })) },
    ],
  ])('an invalid value gives failure invalid with invalidPath %j', (invalidPath, changes) => {
    expect(parseChangedBackup(changes)).toEqual({ failure: 'invalid', invalidPath });
  });

  test('a file over 20 MB gives failure tooLarge without a readText call', async () => {
    const file = { sizeBytes: 20_000_001, readText: jest.fn() };

    await expect(readBackupFile(file)).resolves.toEqual({ failure: 'tooLarge' });
    expect(file.readText).not.toHaveBeenCalled();
  });

  test('a file of exactly 20 MB is accepted', async () => {
    const file = { sizeBytes: 20_000_000, readText: async () => buildBackupText() };

    await expect(readBackupFile(file)).resolves.toEqual({ backup: buildTestBackup() });
  });

  test('a readText that rejects gives failure unreadable', async () => {
    const file = { sizeBytes: 100, readText: () => Promise.reject(new Error('Invalid encoding')) };

    await expect(readBackupFile(file)).resolves.toEqual({ failure: 'unreadable' });
  });
});
