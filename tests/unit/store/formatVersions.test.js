// The fixtures are the output of each format version's store actions. They must never be edited.
import { readFileSync } from 'node:fs';

import { createFakeServices } from '../../../dev/createFakeServices';
import { createFakeStorage } from '../../../dev/fakeStorage';
import { formatIsoDate, getSessionDayIndex } from '../../../src/domain/days';
import { parseBackup } from '../../../src/store/backupFile';
import { COLLECTION_NAMES } from '../../../src/store/collections';
import { loadAppStore } from '../../utils/store';

const KEY_PREFIX = 'glint.v1.';

function readFixture(fileName) {
  return readFileSync(`tests/fixtures/${fileName}`, 'utf8');
}

function readStorageEntries(version) {
  return Object.entries(JSON.parse(readFixture(`storage-v${version}.json`)));
}

/** Returns the `[collectionName, value]` pairs of a storage fixture. */
function readCollectionEntries(version) {
  return readStorageEntries(version)
    .filter(([key]) => key.startsWith(KEY_PREFIX))
    .map(([key, text]) => [key.replace(KEY_PREFIX, ''), JSON.parse(text)]);
}

function loadStorageFixture(version) {
  const storage = createFakeStorage(readStorageEntries(version));
  return loadAppStore({ ...createFakeServices(), storage });
}

async function restoreBackupFixture(version) {
  const appStore = await loadAppStore(createFakeServices());
  await appStore.actions.restoreBackup(parseBackup(readFixture(`backup-v${version}.json`)).backup);
  return appStore;
}

/** Returns the date that the session with `startedAt` counts toward. */
function getCountedDate(store, startedAt) {
  const session = store.getState().sessions.find((other) => other.startedAt === startedAt);
  return formatIsoDate(getSessionDayIndex(session));
}

describe.each([1, 2])('format version %i', (version) => {
  test.each(readCollectionEntries(version))('loads every field of %s', async (name, value) => {
    const { store } = await loadStorageFixture(version);

    expect(store.getState()[name]).toMatchObject(value);
  });

  test('restores every field of the backup', async () => {
    const {
      format,
      version: _,
      exportedAt,
      ...expectedCollections
    } = JSON.parse(readFixture(`backup-v${version}.json`));

    const { store } = await restoreBackupFixture(version);

    expect(store.getState()).toMatchObject(expectedCollections);
  });
});

describe.each([
  ['storage', loadStorageFixture],
  ['backup', restoreBackupFixture],
])('opening the %s', (_, openFixture) => {
  test('of version 1 gives each session the stored preferences.dayStartHour of 4', async () => {
    const { sessions } = (await openFixture(1)).store.getState();

    expect(new Set(sessions.map((session) => session.dayStartHour))).toEqual(new Set([4]));
  });

  test('of version 1 keeps the session of 1 January, 00:30 on 31 December', async () => {
    const { store } = await openFixture(1);

    expect(getCountedDate(store, '2026-12-31T23:30:00.000Z')).toBe('2026-12-31');
  });

  test('of version 1 adds the milestones of the history as seen', async () => {
    const { store } = await openFixture(1);

    expect(store.getState().milestones).toEqual([
      { dayCount: 3, date: '2026-12-28', seen: true },
      { dayCount: 7, date: '2027-01-01', seen: true },
    ]);
  });

  test('of version 1 sets the fields of version 2 to their defaults', async () => {
    const state = (await openFixture(1)).store.getState();

    expect(state.sessions[0].unfinishedAreaIds).toBeNull();
    expect(state).toMatchObject({
      flossDates: [],
      dentistAppointment: { date: null },
      plan: { brushType: 'manual', startQuadrantId: 'upperRight' },
      reminders: { floss: { enabled: false } },
    });
  });

  test('of version 2 keeps a 00:20 session with dayStartHour 0 on its calendar day', async () => {
    const { store } = await openFixture(2);

    expect(store.getState().preferences.dayStartHour).toBe(4);
    expect(getCountedDate(store, '2026-12-28T23:20:00.000Z')).toBe('2026-12-29');
  });
});

describe('the version 2 storage', () => {
  test('has a key for each of COLLECTION_NAMES', () => {
    const names = readCollectionEntries(2).map(([name]) => name);

    expect(new Set(names)).toEqual(new Set(COLLECTION_NAMES));
  });

  test('provides the damaged text of its damage report', async () => {
    const { store, actions } = await loadStorageFixture(2);
    const [{ backupKey }] = store.getState().damageReports;

    expect(await actions.readDamagedText(backupKey)).toBe(
      '["2026-12-29","2027-01-01","2027-01-03","2027-01-0"]',
    );
  });
});
