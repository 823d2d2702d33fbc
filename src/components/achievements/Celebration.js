import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AchievementBadge } from './AchievementBadge';
import { BadgeShowcase } from './BadgeShowcase';
import { useAchievementTexts } from './useAchievementTexts';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../styles/layout';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

const MAX_FITTED_ITEM_COUNT = 4;

function ItemPicker({ celebration: { achievements, selected, selectAchievement }, isCompact }) {
  const { colors } = useTheme();
  const getAchievementTexts = useAchievementTexts();
  const items = achievements.map((achievement) => {
    const { name } = getAchievementTexts(achievement);
    return (
      <Card
        key={achievement.id}
        role="radio"
        label={name}
        aria-checked={achievement === selected}
        isRepeatable
        onPress={() => selectAchievement(achievement.id)}
        style={[
          styles.item,
          { borderColor: achievement === selected ? colors.accent : colors.card },
        ]}
      >
        <AchievementBadge achievement={achievement} size={isCompact ? 40 : 62} />
        {!isCompact && (
          <Text variant="caption" isBold isCentered maxFontSizeMultiplier={1}>
            {name}
          </Text>
        )}
      </Card>
    );
  });

  return achievements.length > MAX_FITTED_ITEM_COUNT ? (
    <ScrollView
      role="radiogroup"
      horizontal
      style={styles.scroller}
      contentContainerStyle={[styles.items, styles.scrolledItems]}
    >
      {items}
    </ScrollView>
  ) : (
    <View role="radiogroup" style={styles.items}>
      {items}
    </View>
  );
}

/** The selected item of `celebration`, a result of useCelebration, and a picker if it has several. */
export function Celebration({ celebration, isCompact }) {
  const { t } = useTranslation();
  const getAchievementTexts = useAchievementTexts();
  const { title, description, unlockLabel } = getAchievementTexts(celebration.selected);
  const count = celebration.achievements.length;
  const label = count > 1 ? t('achievements.severalUnlocked', { count }) : unlockLabel;

  return (
    <>
      <BadgeShowcase
        achievement={celebration.selected}
        pill={{ icon: 'sparkles', label }}
        title={title}
        description={description}
      />
      {count > 1 && <ItemPicker celebration={celebration} isCompact={isCompact} />}
    </>
  );
}

const styles = StyleSheet.create({
  items: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  // The negative margin and the padding keep the items' shadows inside the scroll view.
  scroller: { flexGrow: 0, margin: -spacing.lg },
  scrolledItems: { padding: spacing.lg },
  item: {
    width: 100,
    flexShrink: 1,
    alignItems: 'center',
    borderWidth: 2,
    paddingHorizontal: 0,
    paddingVertical: 5,
  },
});
