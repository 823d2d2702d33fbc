/** Returns the `records` whose id is not that of one of the `excludedRecords`. */
export function subtractById(records, excludedRecords) {
  const excludedIds = new Set(excludedRecords.map((record) => record.id));
  return records.filter((record) => !excludedIds.has(record.id));
}
