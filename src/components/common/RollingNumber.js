import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { Text } from './Text';
import { useFormatters } from '../../context/LocaleContext';
import { clampValue } from '../../domain/numbers';
import { durationsMs } from '../../styles/layout';

const MAX_STEP_COUNT = 12;

function createRollAnimation(stepCount) {
  return {
    animationName: {
      from: { transform: [{ translateY: `${stepCount * 100}%` }] },
      to: { transform: [{ translateY: '0%' }] },
    },
    animationDuration: durationsMs.growth,
    animationTimingFunction: 'ease-out',
  };
}

/** A Text that rolls through the intermediate integers when `value` increases. */
export function RollingNumber({ value, initialValue = value, ...textProps }) {
  const { formatNumber } = useFormatters();
  const isMotionReduced = useReducedMotion();
  const [change, setChange] = useState({ from: initialValue, to: value });
  if (change.to !== value) setChange({ from: change.to, to: value });
  const stepCount = isMotionReduced ? 0 : clampValue(change.to - change.from, 0, MAX_STEP_COUNT);
  const offsets = Array.from({ length: stepCount }, (_, stepIndex) => stepIndex + 1);

  return (
    <View style={styles.viewport}>
      <Animated.View key={value} style={stepCount > 0 && createRollAnimation(stepCount)}>
        <Text {...textProps}>{formatNumber(value)}</Text>
        {offsets.map((offset) => (
          <View
            key={offset}
            aria-hidden
            style={[styles.earlierValue, { bottom: `${offset * 100}%` }]}
          >
            <Text {...textProps}>{formatNumber(value - offset)}</Text>
          </View>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  earlierValue: { position: 'absolute', right: 0 },
});
