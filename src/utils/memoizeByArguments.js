/** Wraps `computeValue` so that it runs once for each list of JSON-serializable arguments. */
export function memoizeByArguments(computeValue) {
  const valuesByKey = new Map();
  return (...inputs) => {
    const key = JSON.stringify(inputs);
    if (!valuesByKey.has(key)) valuesByKey.set(key, computeValue(...inputs));
    return valuesByKey.get(key);
  };
}
