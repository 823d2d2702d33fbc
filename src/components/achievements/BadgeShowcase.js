import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { spacing } from '../../styles/layout';
import { Badge } from '../artwork/badge/Badge';
import { Rays } from '../artwork/Rays';
import { FadeIn } from '../common/FadeIn';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';

const SCREEN_HEIGHT_RATIO = 0.32;
const SPRING = { damping: 11, stiffness: 130, mass: 1 };

/** A large badge that springs in above its texts. `artwork` holds Badge props, and `pill` Pill props. */
export function BadgeShowcase({ artwork, pill, title, description, children }) {
  const size = useSafeAreaFrame().height * SCREEN_HEIGHT_RATIO;
  const entrance = useSharedValue(artwork.isLocked ? 1 : 0);
  useEffect(() => entrance.set(withSpring(1, SPRING)), [entrance]);
  const entranceStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: 0.2 + 0.8 * entrance.get() },
      { rotate: `${((entrance.get() - 1) * 24).toFixed(2)}deg` },
    ],
  }));

  return (
    <View style={styles.showcase}>
      <View style={{ marginTop: size * 0.3 }}>
        {!artwork.isLocked && <Rays color="badgeRays" size={size * 1.75} />}
        <Animated.View style={entranceStyle}>
          <Badge {...artwork} size={size} />
        </Animated.View>
      </View>
      <FadeIn style={styles.texts}>
        <Pill {...pill} />
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text isCentered>{description}</Text>
        {children}
      </FadeIn>
    </View>
  );
}

const styles = StyleSheet.create({
  showcase: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    marginHorizontal: -spacing.lg,
    overflow: 'hidden',
  },
  texts: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
});
