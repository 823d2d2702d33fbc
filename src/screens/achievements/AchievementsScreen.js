import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BadgeCell } from '../../components/achievements/BadgeCell';
import { NextBadgeCard } from '../../components/achievements/NextBadgeCard';
import { useBadgeStates } from '../../components/achievements/useBadgeStates';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { findNearestBadge } from '../../domain/achievements';
import { spacing } from '../../styles/layout';

const CategoryCard = memo(function CategoryCard({ category, allBadges }) {
  const { t } = useTranslation();
  const badges = allBadges.filter((badge) => badge.category === category);
  return (
    <Card>
      <Text role="heading" variant="heading">
        {t(`achievements.categories.${category}`)}
      </Text>
      <MaxFontScaleContext value={1.2}>
        <View style={styles.badges}>
          {badges.map((badge) => (
            <BadgeCell key={badge.id} badge={badge} columnCount={badges.length === 3 ? 3 : 2} />
          ))}
        </View>
      </MaxFontScaleContext>
    </Card>
  );
});

export function AchievementsScreen() {
  const { t } = useTranslation();
  const badges = useBadgeStates();
  const nearestBadge = findNearestBadge(badges);
  const categories = [...new Set(badges.map((badge) => badge.category))];
  const counts = {
    unlocked: badges.filter((badge) => badge.unlockedAt).length,
    total: badges.length,
  };

  return (
    <Screen
      kind="tab"
      title={t('tabs.Achievements')}
      headerAccessory={
        <Card style={styles.count}>
          <Text
            variant="secondary"
            color="accentText"
            isBold
            maxFontSizeMultiplier={1}
            aria-label={t('achievements.unlockedCountLabel', counts)}
          >
            {t('achievements.unlockedCount', counts)}
          </Text>
        </Card>
      }
    >
      {nearestBadge ? (
        <NextBadgeCard badge={nearestBadge} />
      ) : (
        <Notice icon="trophy" message={t('achievements.allUnlocked')} />
      )}
      {categories.map((category) => (
        <CategoryCard key={category} category={category} allBadges={badges} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: spacing.md, paddingVertical: 6 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.sm,
  },
});
