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

/** Returns the only element of `items` with the highest `getValue(item)`, or null when several tie. */
export function findUniqueMaximum(items, getValue) {
  const maximum = Math.max(...items.map(getValue));
  const highestItems = items.filter((item) => getValue(item) === maximum);
  return highestItems.length === 1 ? highestItems[0] : null;
}
