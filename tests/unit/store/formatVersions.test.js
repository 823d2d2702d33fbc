import { readFileSync } from 'node:fs';

import { createFakeServices } from '../../../dev/createFakeServices';
import { createFakeStorage } from '../../../dev/fakeStorage';
import { parseBackup } from '../../../src/store/backupFile';
import { loadAppStore } from '../../utils/store';

function readFixture(fileName) {
  return readFileSync(`tests/fixtures/${fileName}`, 'utf8');
}

async function loadStorageFixture(version) {
  const storage = createFakeStorage(
    Object.entries(JSON.parse(readFixture(`storage-v${version}.json`))),
  );
  const { store } = await loadAppStore({ ...createFakeServices(), storage });
  return store.getState();
}

async function restoreBackupFixture(version) {
  const { store, actions } = await loadAppStore(createFakeServices());
  await actions.restoreBackup(parseBackup(readFixture(`backup-v${version}.json`)).backup);
  return store.getState();
}

describe.each([1])('format version %i', (version) => {
  const storageEntries = Object.entries(JSON.parse(readFixture(`storage-v${version}.json`)));

  test.each(storageEntries)('loads the key %s completely', async (key, text) => {
    const state = await loadStorageFixture(version);

    expect(state[key.replace('glint.v1.', '')]).toMatchObject(JSON.parse(text));
  });

  test('restores the backup completely', async () => {
    const {
      format,
      version: _,
      exportedAt,
      ...expectedCollections
    } = JSON.parse(readFixture(`backup-v${version}.json`));

    expect(await restoreBackupFixture(version)).toMatchObject(expectedCollections);
  });
});

describe.each([
  ['storage', loadStorageFixture],
  ['backup', restoreBackupFixture],
])('the upgrade of the version 1 %s', (_, openFixture) => {
  test('gives each session the dayStartHour that was stored with it', async () => {
    const { sessions } = await openFixture(1);

    expect(new Set(sessions.map((session) => session.dayStartHour))).toEqual(new Set([4]));
  });

  test('stores the milestones of the history as seen', async () => {
    const { milestones } = await openFixture(1);

    expect(milestones).toEqual([
      { dayCount: 3, date: '2026-12-28', seen: true },
      { dayCount: 7, date: '2027-01-01', seen: true },
    ]);
  });
});
