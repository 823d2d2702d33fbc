import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { durationsMs } from '../styles/layout';

/**
 * Covers a screen during its transition, so that the second tap of a double tap on the previous
 * screen cannot press the control that appears in the same position.
 */
function TransitionGuard() {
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
  // React Native would not create a native view for an empty, collapsable View.
  return isSettled ? null : <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

/** The `screenLayout` of every stack. */
export function renderGuardedScreen({ children }) {
  return (
    <>
      {children}
      <TransitionGuard />
    </>
  );
}
