import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useFormatters } from '../../context/LocaleContext';
import { useTheme } from '../../context/ThemeContext';
import { useDoubleTapFilter } from '../../hooks/useDoubleTapFilter';
import { MIN_TOUCH_SIZE, shapes } from '../../styles/layout';
import { Text } from '../common/Text';

/** The `dayComponent` of MonthCalendar. */
export function CalendarDay({ date, marking, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDay } = useFormatters();
  const { dayIndex, completedCount, isIncomplete, isFlossed, isToday, isSelected } = marking;
  const shading = colors.intensity[Math.min(completedCount, colors.intensity.length) - 1];
  const handlePress = useDoubleTapFilter(() => onPress(date), true);
  const unselectedColor = shading ? 'onAccent' : 'text';
  const textColor = isSelected ? 'card' : unselectedColor;
  const labelParts = [
    isToday && t('common.today'),
    formatDay(dayIndex, 'fullDate'),
    isIncomplete ? t('history.incomplete') : t('common.sessionCount', { count: completedCount }),
    isFlossed && t('history.flossed'),
  ];

  return (
    // A plain Pressable, because a month of animated Touchables is slow to mount.
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      disabled={marking.isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, (pressed || marking.isDisabled) && styles.dimmed]}
    >
      <View
        style={[
          styles.cell,
          { backgroundColor: isSelected ? colors.text : shading, borderColor: colors.transparent },
          isIncomplete && [styles.incompleteCell, { borderColor: colors.secondaryText }],
          isToday && { borderColor: colors.accentText },
        ]}
      >
        <Text variant="secondary" color={textColor} isBold style={styles.dayNumber}>
          {date.day}
        </Text>
        {completedCount > 0 && (
          <Text variant="caption" color={textColor} style={styles.count}>
            {t('history.sessionCount', { sessionCount: completedCount })}
          </Text>
        )}
        {isFlossed && (
          <View
            style={[styles.flossMark, { backgroundColor: colors.floss, borderColor: colors.card }]}
          />
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { padding: 2 },
  dimmed: { opacity: 0.45 },
  cell: {
    ...shapes.control,
    height: MIN_TOUCH_SIZE + 2,
    alignItems: 'center',
    paddingTop: 3,
    borderWidth: 2,
  },
  incompleteCell: { borderStyle: 'dotted' },
  dayNumber: { lineHeight: 20 },
  count: { fontSize: 11, lineHeight: 15 },
  flossMark: {
    ...shapes.capsule,
    position: 'absolute',
    top: -3,
    right: -3,
    width: 12,
    height: 12,
    borderWidth: 2,
  },
});
