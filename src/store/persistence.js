import { COLLECTION_NAMES, COLLECTIONS, getDefaultValues } from './collections';
import { readCollection, removeBackupKeys, writeCollection } from './collectionStorage';
import { serializeTask } from './serializeTask';

const RETRY_DELAY_MS = 5000;

/**
 * Keeps `storage` equal to the collections in `store`. A collection is written only after it has
 * been read, so a failed read cannot lead to an overwrite. A failure is published as
 * `storageFailure` ('read' or 'write') and retried every RETRY_DELAY_MS.
 */
export function createPersistence(store, storage) {
  // The value that storage holds for each collection. An unread collection has no entry.
  const storedValues = new Map();
  let shouldRemoveBackupKeys = false;
  let flushTimeout;

  const isUnread = (name) => !storedValues.has(name);
  const isUnsaved = (name) => !isUnread(name) && storedValues.get(name) !== store.getState()[name];

  async function loadCollection(name) {
    const storedValue = await readCollection(storage, name);
    const wasErasedDuringRead = !isUnread(name);
    if (wasErasedDuringRead) return;

    const { defaultValue, mergeValues } = COLLECTIONS[name];
    const currentValue = store.getState()[name];
    storedValues.set(name, storedValue);
    store.setState({
      [name]: currentValue === defaultValue ? storedValue : mergeValues(storedValue, currentValue),
    });
  }

  async function writeChanges() {
    // One snapshot per run keeps the write order of COLLECTION_NAMES for every state change.
    const state = store.getState();
    for (const name of COLLECTION_NAMES.filter(isUnsaved)) {
      await writeCollection(storage, name, state[name]);
      storedValues.set(name, state[name]);
    }
    if (shouldRemoveBackupKeys) {
      await removeBackupKeys(storage);
      shouldRemoveBackupKeys = false;
    }
  }

  /** Reads what is unread, writes what is unsaved, and resolves to whether all of it succeeded. */
  const flushStorage = serializeTask(async () => {
    clearTimeout(flushTimeout);
    await Promise.allSettled(COLLECTION_NAMES.filter(isUnread).map(loadCollection));
    let storageFailure = COLLECTION_NAMES.some(isUnread) ? 'read' : null;
    try {
      await writeChanges();
    } catch {
      storageFailure ??= 'write';
    }
    store.setState({ storageFailure });
    if (storageFailure) scheduleFlush(RETRY_DELAY_MS);
    return storageFailure === null;
  });

  function scheduleFlush(delayMs) {
    clearTimeout(flushTimeout);
    flushTimeout = setTimeout(flushStorage, delayMs);
  }

  return {
    flushStorage,

    /** Saves after every change of a collection. Returns a function that stops saving. */
    startSaving() {
      const unsubscribe = store.subscribe((state, previousState) => {
        // In a later task, so that the screen updates before a long history is serialized.
        if (COLLECTION_NAMES.some((name) => state[name] !== previousState[name])) scheduleFlush(0);
      });
      return () => {
        unsubscribe();
        clearTimeout(flushTimeout);
      };
    },

    /** Resets `collectionNames`, even unread ones, and removes all backup keys. */
    eraseCollections(collectionNames) {
      collectionNames.filter(isUnread).forEach((name) => storedValues.set(name, undefined));
      shouldRemoveBackupKeys = true;
      store.setState(getDefaultValues(collectionNames));
      return flushStorage();
    },
  };
}
