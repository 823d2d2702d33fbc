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

/**
 * Splits the integer `total` into integers in proportion to `weights`, by the largest remainder
 * method: the parts sum to `total`, and each is its exact share rounded down or up.
 */
export function apportionTotal(total, weights) {
  const totalWeight = sumValues(weights);
  const parts = weights.map((weight) => Math.floor((total * weight) / totalWeight));
  const remainders = weights.map((weight) => (total * weight) % totalWeight);
  const roundedUpIndexes = [...weights.keys()]
    .sort((first, second) => remainders[second] - remainders[first] || first - second)
    .slice(0, total - sumValues(parts));
  return parts.map((part, index) => (roundedUpIndexes.includes(index) ? part + 1 : part));
}

export function computeMean(values) {
  return sumValues(values) / values.length;
}

/** Lists the elements of `items` that have the highest `getValue(item)`. */
export function listMaxima(items, getValue) {
  const maximum = Math.max(...items.map(getValue));
  return items.filter((item) => getValue(item) === maximum);
}
