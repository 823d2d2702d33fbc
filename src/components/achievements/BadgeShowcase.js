import { StyleSheet, View } from 'react-native';

import { AchievementBadge } from './AchievementBadge';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { spacing } from '../../styles/layout';
import { Rays } from '../artwork/Rays';
import { FadeIn } from '../common/FadeIn';
import { Pill } from '../common/Pill';
import { SpringIn } from '../common/SpringIn';
import { Text } from '../common/Text';

const MAX_BADGE_SIZE = 272;
const BADGE_HEIGHT_RATIO = 0.78;

// The rays fade out at about the edge of the frame.
const RAYS_HEIGHT_RATIO = 1.12;

/** The badge of `achievement` above its texts, in the height that the screen leaves. `pill` is Pill props. */
export function BadgeShowcase({ achievement, pill, title, description }) {
  const [{ height }, handleLayout] = useLayoutSize();
  const size = Math.min(height * BADGE_HEIGHT_RATIO, MAX_BADGE_SIZE);

  return (
    <View style={styles.showcase}>
      <View onLayout={handleLayout} style={styles.frame}>
        {size > 0 && (
          <View style={styles.artwork}>
            {achievement.isUnlocked && <Rays color="badgeRays" size={height * RAYS_HEIGHT_RATIO} />}
            <SpringIn key={achievement.id}>
              <AchievementBadge achievement={achievement} size={size} />
            </SpringIn>
          </View>
        )}
      </View>
      <FadeIn key={achievement.id} style={styles.texts}>
        <Pill {...pill} />
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text variant="secondary" isCentered size={15}>
          {description}
        </Text>
      </FadeIn>
    </View>
  );
}

const styles = StyleSheet.create({
  showcase: {
    flexGrow: 1,
    justifyContent: 'center',
    marginHorizontal: -spacing.lg,
    overflow: 'hidden',
  },
  frame: {
    flexGrow: 1,
    minHeight: 104,
    maxHeight: MAX_BADGE_SIZE * 1.4,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Absolute, so that the badge does not prevent its frame from shrinking.
  artwork: { position: 'absolute' },
  texts: { alignItems: 'center', gap: 2, paddingHorizontal: spacing.lg },
});
