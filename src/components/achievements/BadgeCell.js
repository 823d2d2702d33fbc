import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBadgeTexts } from './useBadgeTexts';
import { spacing } from '../../styles/layout';
import { Badge } from '../artwork/badge/Badge';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export function BadgeCell({ badge, columnCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getName, getRemainder, getShortUnlockDate, getUnlockDate } = useBadgeTexts();
  const { family, tier, threshold, count, goal, unlockedAt } = badge;
  const statusParts = unlockedAt
    ? [t('achievements.unlockedOn', { date: getUnlockDate(badge) })]
    : [t('achievements.locked'), getRemainder(badge)];

  return (
    <Touchable
      label={[getName(badge), ...statusParts].join(', ')}
      onPress={() => navigation.navigate('BadgeDetail', { badgeId: badge.id })}
      style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}
    >
      <Badge family={family} tier={tier} threshold={threshold} isLocked={!unlockedAt} size={88} />
      <Text variant="caption" isBold isCentered size={13}>
        {getName(badge)}
      </Text>
      <View style={styles.status}>
        <Text variant="caption" color="secondaryText" isCentered>
          {unlockedAt
            ? getShortUnlockDate(badge)
            : t('common.fraction', { part: count, total: goal })}
        </Text>
        {!unlockedAt && (
          <ProgressBar progress={count / goal} height={6} color="accent" style={styles.progress} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, alignItems: 'center', gap: 2 },
  status: { alignItems: 'center', gap: spacing.xs },
  progress: { width: 62 },
});
