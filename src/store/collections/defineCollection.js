import { z } from 'zod';

import { subtractById } from '../../domain/records';

/**
 * @typedef {object} Collection
 * @property {import('zod').ZodType} schema Accepts only a fully valid value.
 * @property {*} defaultValue
 * @property {(json: *) => *} salvageValue Returns the valid parts of a value that `schema` rejects.
 * @property {(storedValue: *, currentValue: *) => *} mergeValues Adds to `storedValue` the changes
 *   that turned `defaultValue` into `currentValue` while the stored value was unreadable.
 */

export const timestampSchema = z.iso.datetime({ offset: true });

export function createRangeSchema({ minimum, maximum }) {
  return z.int().min(minimum).max(maximum);
}

/** Defines a list of records that `id` identifies. @returns {Collection} */
export function defineListCollection({ recordSchema, defaultValue = [] }) {
  return {
    schema: z.array(recordSchema),
    defaultValue,
    salvageValue(json) {
      if (!Array.isArray(json)) return defaultValue;
      return json
        .map((record) => recordSchema.safeParse(record))
        .filter((result) => result.success)
        .map((result) => result.data);
    },
    mergeValues(storedRecords, currentRecords) {
      return [...storedRecords, ...subtractById(currentRecords, storedRecords)];
    },
  };
}

/** Defines one object whose fields are validated independently. @returns {Collection} */
export function defineObjectCollection({ fieldSchemas, defaultValue }) {
  return {
    schema: z.object(fieldSchemas),
    defaultValue,
    salvageValue(json) {
      const entries = Object.entries(fieldSchemas).map(([field, fieldSchema]) => [
        field,
        fieldSchema.catch(defaultValue[field]).parse(json?.[field]),
      ]);
      return Object.fromEntries(entries);
    },
    mergeValues(storedValue, currentValue) {
      const changedEntries = Object.entries(currentValue).filter(
        ([field, value]) => JSON.stringify(value) !== JSON.stringify(defaultValue[field]),
      );
      return { ...storedValue, ...Object.fromEntries(changedEntries) };
    },
  };
}
