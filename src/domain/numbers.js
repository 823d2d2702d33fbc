export function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

export function clampValue(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns `part` as a whole percentage of `total`, or 0 when `total` is 0. */
export function computePercent(part, total) {
  return total === 0 ? 0 : Math.round((part / total) * 100);
}
