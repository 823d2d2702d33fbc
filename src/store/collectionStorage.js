import { COLLECTIONS } from './collections';

const FORMAT_VERSION = 1;
const BACKUP_KEY_PREFIX = 'glint.backup.';

export function getStorageKey(collectionName) {
  return `glint.v${FORMAT_VERSION}.${collectionName}`;
}

function parseJsonOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export function writeCollection(storage, collectionName, value) {
  return storage.setItem(getStorageKey(collectionName), JSON.stringify(value));
}

/**
 * Reads and validates one collection. A corrupt value is copied to a new backup key and then
 * replaced by its valid parts. Rejects when `storage` does.
 */
export async function readCollection(storage, collectionName) {
  const { schema, defaultValue, salvageValue } = COLLECTIONS[collectionName];
  const text = await storage.getItem(getStorageKey(collectionName));
  if (text === null) return defaultValue;

  const json = parseJsonOrNull(text);
  const result = schema.safeParse(json);
  if (result.success) return result.data;

  const salvagedValue = salvageValue(json);
  await storage.setItem(`${BACKUP_KEY_PREFIX}${collectionName}.${Date.now()}`, text);
  await writeCollection(storage, collectionName, salvagedValue);
  return salvagedValue;
}

export async function removeBackupKeys(storage) {
  const keys = await storage.getAllKeys();
  const backupKeys = keys.filter((key) => key.startsWith(BACKUP_KEY_PREFIX));
  await Promise.all(backupKeys.map((key) => storage.removeItem(key)));
}
