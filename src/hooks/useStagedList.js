import { useDeferredValue } from 'react';

/** Returns the first `initialCount` of `items` for the first frame, and then all of them. */
export function useStagedList(items, initialCount) {
  return items.slice(0, useDeferredValue(items.length, initialCount));
}
