import { COLLECTION_NAMES } from './collections';
import { removeBackupKeys, writeCollection } from './collectionStorage';
import { serializeTask } from '../utils/serializeTask';

/** Writes the collections of `store`. `storedValues` and `damagedTexts` are from loadCollections. */
export function createPersistence(store, storage, { storedValues, damagedTexts }) {
  /** Writes each changed collection in order, and rejects at the first failed write. */
  const writeChanges = serializeTask(async () => {
    // One snapshot per run keeps the write order of COLLECTION_NAMES for every state change.
    const state = store.getState();
    // After a failed read, AsyncStorage deletes that key with the next write of any key.
    if (state.unreadableNames.length > 0) {
      throw new Error(`Cannot write while unreadableNames is [${state.unreadableNames}]`);
    }
    for (const [backupKey, text] of damagedTexts) {
      await storage.setItem(backupKey, text);
      damagedTexts.delete(backupKey);
    }
    for (const name of COLLECTION_NAMES) {
      if (state[name] !== storedValues[name]) await writeCollection(storage, name, state[name]);
      storedValues[name] = state[name];
    }
  });

  /** Resolves to whether every change is stored. */
  function saveCollections() {
    return writeChanges().then(
      () => true,
      () => false,
    );
  }

  return {
    writeChanges,
    saveCollections,

    async readDamagedText(backupKey) {
      return damagedTexts.get(backupKey) ?? storage.getItem(backupKey);
    },

    async deleteDamagedTexts() {
      // A backup key can still be in the process of being written.
      await saveCollections();
      await removeBackupKeys(storage);
      damagedTexts.clear();
    },
  };
}
