import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBadgeTexts } from './useBadgeTexts';
import { ThemeProvider } from '../../context/ThemeContext';
import { lightColors } from '../../styles/colors';
import { shapes, spacing } from '../../styles/layout';
import { Badge } from '../artwork/badge/Badge';
import { AccentGradient } from '../common/AccentGradient';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export function NextBadgeCard({ badge }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getName, getRemainder } = useBadgeTexts();
  const title = t('achievements.nextUp', { name: getName(badge) });

  // The accent gradient is light in both themes.
  return (
    <ThemeProvider colorScheme="light">
      <Touchable
        label={`${title}, ${getRemainder(badge)}`}
        onPress={() => navigation.navigate('BadgeDetail', { badgeId: badge.id })}
      >
        <AccentGradient style={styles.card}>
          <View style={styles.disc}>
            <Badge family={badge.family} tier={badge.tier} threshold={badge.threshold} size={60} />
          </View>
          <View style={styles.texts}>
            <Text variant="heading" color="onAccent">
              {title}
            </Text>
            <Text variant="secondary" color="onAccent">
              {getRemainder(badge)}
            </Text>
            <ProgressBar progress={badge.count / badge.goal} color="card" style={styles.progress} />
          </View>
        </AccentGradient>
      </Touchable>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shapes.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  disc: { ...shapes.capsule, padding: 6, backgroundColor: lightColors.card },
  texts: { flex: 1, paddingRight: spacing.xs },
  progress: { marginTop: 6 },
});
