import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useDoubleTapFilter } from '../../hooks/useDoubleTapFilter';
import { durationsMs } from '../../styles/layout';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/**
 * The base of every control. `label` is what VoiceOver reads. A double tap calls `onPress` once,
 * unless `isRepeatable` is set, as it is for steppers, paging and toggles.
 */
export function Touchable({
  label,
  role = 'button',
  onPress,
  isRepeatable,
  isDisabled,
  style,
  ...props
}) {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const handlePress = useDoubleTapFilter(onPress, isRepeatable);

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        { transitionProperty: 'transform', transitionDuration: durationsMs.press },
        { transform: [{ scale: isPressed && !isMotionReduced ? 0.97 : 1 }] },
        isPressed && styles.pressed,
        isDisabled && !props['aria-busy'] && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.85 },
  disabled: { opacity: 0.45 },
});
