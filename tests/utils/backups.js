import { buildBackup } from '../../src/domain/backup';
import { serializeBackup } from '../../src/store/backupFile';
import { COLLECTION_NAMES, getDefaultValues } from '../../src/store/collections';

/** Builds all collections, with the default value for those that `overrides` omits. */
export function buildCollections(overrides) {
  return { ...getDefaultValues(COLLECTION_NAMES), ...overrides };
}

/** Builds the backup that an installation with the collections in `overrides` exports now. */
export function buildTestBackup(overrides) {
  return buildBackup(buildCollections(overrides), new Date());
}

export function buildBackupText(overrides) {
  return serializeBackup(buildTestBackup(overrides));
}
