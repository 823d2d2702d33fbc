import { readFileSync } from 'node:fs';

import { createFakeServices } from '../../../dev/createFakeServices';
import { createFakeStorage } from '../../../dev/fakeStorage';
import { parseBackup } from '../../../src/store/backupFile';
import storageDump from '../../fixtures/storage-v1.json';
import { loadAppStore } from '../../utils/store';

const backupText = readFileSync(require.resolve('../../fixtures/backup-v1.json'), 'utf8');

test.each(Object.entries(storageDump))(
  'the version 1 key %s loads completely',
  async (key, text) => {
    const storage = createFakeStorage(Object.entries(storageDump));
    const collectionName = key.replace('glint.v1.', '');

    const { store } = await loadAppStore({ ...createFakeServices(), storage });

    expect(store.getState()[collectionName]).toMatchObject(JSON.parse(text));
  },
);

test('the version 1 backup restores completely', async () => {
  const { format, version, exportedAt, ...expectedCollections } = JSON.parse(backupText);
  const { store, actions } = await loadAppStore(createFakeServices());

  await actions.restoreBackup(parseBackup(backupText).backup);

  expect(store.getState()).toMatchObject(expectedCollections);
});
