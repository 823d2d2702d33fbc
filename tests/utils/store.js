import { getStorageKey } from '../../src/store/collectionStorage';
import { createAppStore } from '../../src/store/createAppStore';
import { startStorageSync } from '../../src/sync/storageSync';

/** Creates a store that has read `services.storage` and saves to it, with no UI and no other sync. */
export async function loadAppStore(services) {
  const appStore = await createAppStore(services);
  const stopSaving = startStorageSync({ ...appStore, services });
  return { ...appStore, stopSaving };
}

/** Returns the stored value of a collection, or null when its key is absent. */
export function readStoredCollection(services, collectionName) {
  return JSON.parse(services.storage.items.get(getStorageKey(collectionName)) ?? null);
}

export function listBackupTexts({ storage }) {
  return [...storage.items]
    .filter(([key]) => key.startsWith('glint.backup.'))
    .map(([, text]) => text);
}

/** Replaces the stored text of a collection, and records crash reports instead of failing the test. */
export function corruptCollection(services, collectionName, text) {
  services.storage.items.set(getStorageKey(collectionName), text);
  services.crashReporter.reportError = jest.fn();
}

/** Makes the next read of a collection reject, and records crash reports instead of failing the test. */
export function failNextRead(services, collectionName) {
  const failingKeys = new Set([getStorageKey(collectionName)]);
  services.storage.faults.shouldFailRead = (key) => failingKeys.delete(key);
  services.crashReporter.reportError = jest.fn();
}
