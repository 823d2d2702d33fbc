import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { useAward } from './useAward';
import { useBadgeStates } from './useBadgeStates';
import { useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { shapes, spacing } from '../../styles/layout';
import { Badge } from '../artwork/badge/Badge';
import { Card } from '../common/Card';
import { FadeIn } from '../common/FadeIn';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

function RewardCard({ award }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { artwork, kind, name } = useAward(award);
  const isFloss = artwork.family === 'floss';
  const label = `${kind}: ${name}`;
  useAnnouncement(label);

  return (
    <FadeIn>
      <Card
        label={label}
        onPress={() => navigation.navigate('Celebration', { awards: [award] })}
        style={styles.card}
      >
        <LinearGradient
          colors={[colors.card, isFloss ? colors.flossTint : colors.halo]}
          start={[0, 0]}
          end={[1, 0]}
          style={styles.tint}
        />
        <Badge {...artwork} size={64} />
        <View style={styles.texts}>
          <Text variant="caption" color={isFloss ? 'flossText' : 'accentText'} isBold>
            {kind}
          </Text>
          <Text variant="heading">{name}</Text>
        </View>
        <Icon name="chevron-forward" size={18} color="secondaryText" />
      </Card>
    </FadeIn>
  );
}

/** Lists the `milestone`, if any, and the badges unlocked since `session` was saved, newest first. */
export function SessionRewards({ session, milestone }) {
  const badges = useBadgeStates()
    .filter(({ unlockedAt }) => Date.parse(unlockedAt) >= Date.parse(session.createdAt))
    .sort((first, second) => Date.parse(second.unlockedAt) - Date.parse(first.unlockedAt));
  return (
    <>
      {badges.map((badge) => (
        <RewardCard key={badge.id} award={{ badgeId: badge.id }} />
      ))}
      {milestone && <RewardCard award={{ milestone }} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 10,
    paddingVertical: spacing.sm,
  },
  tint: { ...shapes.card, position: 'absolute', inset: 0 },
  texts: { flex: 1 },
});
