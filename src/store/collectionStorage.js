import hashText from '@emotion/hash';
import { jsonrepair } from 'jsonrepair';
import { z } from 'zod';

import { getDefaultValue } from './collections';
import { SCHEMAS } from './schemas';

const BACKUP_KEY_PREFIX = 'glint.backup.';

/** Format version 2 only adds fields and collections, so it keeps the keys of version 1. */
export function getStorageKey(collectionName) {
  return `glint.v1.${collectionName}`;
}

export function writeCollection(storage, collectionName, value) {
  return storage.setItem(getStorageKey(collectionName), JSON.stringify(value));
}

function parseOrNull(parseText) {
  try {
    return parseText();
  } catch {
    return null;
  }
}

/** Splits the JSON `text` of an array of flat objects, or of strings, into one text per element. */
function splitElementTexts(text) {
  if (!text.includes('{"')) return text.match(/"[^",]*"/g) ?? [];
  return text.split(/(?=\{")/).map((part) => part.slice(0, part.lastIndexOf('}') + 1));
}

function recoverValidRecords(collectionName, text) {
  const json = parseOrNull(() => JSON.parse(text));
  const records = Array.isArray(json)
    ? json
    : splitElementTexts(text).map((elementText) => parseOrNull(() => JSON.parse(elementText)));
  const value = records
    .map((record) => SCHEMAS[collectionName].element.safeParse(record))
    .filter((result) => result.success)
    .map((result) => result.data);
  // Text with invalid syntax does not reveal how many records it had.
  const lostCount = Array.isArray(json) ? json.length - value.length : null;
  return { value, keptCount: value.length, lostCount };
}

function recoverValidFields(collectionName, text) {
  const json = parseOrNull(() => JSON.parse(jsonrepair(text)));
  const entries = Object.entries(SCHEMAS[collectionName].shape).map(([field, fieldSchema]) => [
    field,
    fieldSchema.catch(getDefaultValue(collectionName)[field]).parse(json?.[field]),
  ]);
  return { value: Object.fromEntries(entries), keptCount: null, lostCount: null };
}

function parseCollection(collectionName, text) {
  const schema = SCHEMAS[collectionName];
  const result = schema.safeParse(parseOrNull(() => JSON.parse(text)));
  if (result.success) return { status: 'valid', value: result.data };

  const { value, ...counts } =
    schema instanceof z.ZodArray
      ? recoverValidRecords(collectionName, text)
      : recoverValidFields(collectionName, text);
  // The key depends on `text`, so reading the same corrupt value again adds no second copy.
  const backupKey = `${BACKUP_KEY_PREFIX}${collectionName}.${hashText(text)}`;
  return { status: 'corrupt', value, text, report: { collectionName, backupKey, ...counts } };
}

/**
 * Resolves to `{ status, value }`, and writes nothing. `status` is 'valid', 'missing', 'unreadable'
 * or 'corrupt'. A corrupt result has the valid parts as `value`, the stored `text` and a `report`.
 */
export async function readCollection(storage, collectionName) {
  const value = getDefaultValue(collectionName);
  let text;
  try {
    text = await storage.getItem(getStorageKey(collectionName));
  } catch {
    return { status: 'unreadable', value };
  }
  return text === null ? { status: 'missing', value } : parseCollection(collectionName, text);
}

export async function removeBackupKeys(storage) {
  const keys = await storage.getAllKeys();
  const backupKeys = keys.filter((key) => key.startsWith(BACKUP_KEY_PREFIX));
  await Promise.all(backupKeys.map((key) => storage.removeItem(key)));
}
