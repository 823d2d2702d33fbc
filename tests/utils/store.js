import { getStorageKey } from '../../src/store/collectionStorage';
import { createAppStore } from '../../src/store/createAppStore';

/** Creates a store that has read `services.storage` and saves to it, with no UI and no sync. */
export async function loadAppStore(services) {
  const appStore = createAppStore(services);
  await appStore.persistence.flushStorage();
  appStore.persistence.startSaving();
  return appStore;
}

/** Returns the stored value of a collection, or null when its key is absent. */
export function readStored(services, collectionName) {
  return JSON.parse(services.storage.items.get(getStorageKey(collectionName)) ?? null);
}
