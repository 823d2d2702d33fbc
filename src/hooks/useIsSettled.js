import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { durationsMs } from '../styles/layout';

/** Returns whether the screen has been focused for at least the duration of a transition. */
export function useIsSettled() {
  const [isSettled, setIsSettled] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const timeout = setTimeout(() => setIsSettled(true), durationsMs.transition);
      return () => {
        clearTimeout(timeout);
        setIsSettled(false);
      };
    }, []),
  );
  return isSettled;
}
