import { z } from 'zod';

import { getDefaultValue } from './collections';
import { SCHEMAS, timestampSchema } from './schemas';
import { upgradeHistory } from '../domain/upgrade';

export const MAX_BACKUP_SIZE_MB = 20;

const BYTES_PER_MB = 1_000_000;
const BACKUP_FORMAT = 'glint-backup';
const BACKUP_VERSION = 2;

function hasUniqueValues(records, field) {
  return new Set(records.map((record) => record[field])).size === records.length;
}

// z.object drops every key that it does not list, so a file cannot set `entitlement`.
const backupSchema = z.object({
  version: z.literal([1, BACKUP_VERSION]),
  exportedAt: timestampSchema,
  plan: SCHEMAS.plan,
  preferences: SCHEMAS.preferences.omit({
    healthSyncEnabled: true,
    lastHealthImportAt: true,
    onboarded: true,
  }),
  reminders: SCHEMAS.reminders,
  pinnedStats: SCHEMAS.pinnedStats.refine(
    (pins) => hasUniqueValues(pins, 'statId') && hasUniqueValues(pins, 'position'),
  ),
  careRecords: SCHEMAS.careRecords.refine((records) => hasUniqueValues(records, 'id')),
  dentistAppointment: SCHEMAS.dentistAppointment.default(getDefaultValue('dentistAppointment')),
  achievements: SCHEMAS.achievements,
  milestones: SCHEMAS.milestones.default([]),
  flossDates: SCHEMAS.flossDates.default([]),
  healthDeletedStarts: SCHEMAS.healthDeletedStarts,
  sessions: SCHEMAS.sessions,
});

export function serializeBackup(backup) {
  // `format` comes first, so that a truncated file is still recognizable.
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup });
}

/**
 * Returns `{ backup }`, or `{ failure }` with the cause: 'empty', 'truncated', 'foreign', 'newer'
 * or 'invalid'. With 'invalid', `invalidPath` is the array of keys that leads to the first invalid value.
 */
export function parseBackup(text) {
  // trim() also removes a byte order mark, which JSON.parse rejects.
  const jsonText = text.trim();
  if (jsonText === '') return { failure: 'empty' };

  let json;
  try {
    json = JSON.parse(jsonText);
  } catch {
    return { failure: jsonText.includes(`"${BACKUP_FORMAT}"`) ? 'truncated' : 'foreign' };
  }
  if (json?.format !== BACKUP_FORMAT) return { failure: 'foreign' };
  if (json.version > BACKUP_VERSION) return { failure: 'newer' };

  const result = backupSchema.safeParse(json);
  if (!result.success) {
    return { failure: 'invalid', invalidPath: result.error.issues[0].path };
  }
  const { version, ...backup } = result.data;
  return { backup: { ...backup, ...upgradeHistory(backup, new Date()) } };
}

/** Parses a picked `file` as parseBackup does, with the further causes 'tooLarge' and 'unreadable'. */
export async function readBackupFile(file) {
  if (file.sizeBytes > MAX_BACKUP_SIZE_MB * BYTES_PER_MB) return { failure: 'tooLarge' };
  return file.readText().then(parseBackup, () => ({ failure: 'unreadable' }));
}
