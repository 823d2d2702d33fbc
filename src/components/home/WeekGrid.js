import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../context/LocaleContext';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { useTheme } from '../../context/ThemeContext';
import { shapes, spacing } from '../../styles/layout';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

/** Returns a row per planned time, one for extra sessions if there are any, and one for floss. */
function buildRows(days, t) {
  const brushingRows = days[0].dots.map(({ timeOfDay }, dotIndex) => ({
    title: t(`timesOfDay.${timeOfDay}`),
    color: 'success',
    marks: days.map((day) => day.dots[dotIndex].session !== null),
  }));
  const extraRow = {
    title: t('home.grid.extra'),
    color: 'success',
    marks: days.map((day) => day.extraCount > 0),
    isOptional: true,
  };
  const flossRow = {
    title: t('common.floss'),
    color: 'floss',
    marks: days.map((day) => day.flossed),
  };
  return extraRow.marks.includes(true)
    ? [...brushingRows, extraRow, flossRow]
    : [...brushingRows, flossRow];
}

function Mark({ row, isDone, isToday }) {
  const { colors } = useTheme();
  if (!isDone && row.isOptional) {
    return <View style={[styles.optionalMark, { backgroundColor: colors.gridOutline }]} />;
  }
  const pendingColor = isToday ? colors.card : colors.gridEmpty;
  return (
    <View
      style={[
        styles.mark,
        {
          borderColor: colors.gridOutline,
          backgroundColor: isDone ? colors[row.color] : pendingColor,
        },
      ]}
    >
      {isDone && <Icon name="checkmark" size={15} color="onFill" />}
    </View>
  );
}

/** The last seven `days` (results of getDayProgress, ending today). A tap opens History. */
export function WeekGrid({ days }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDay } = useFormatters();
  const navigation = useNavigation();
  const rows = buildRows(days, t);
  const rowSummaries = rows.map(({ title, marks }) =>
    t('home.grid.rowSummary', { title, count: marks.filter(Boolean).length }),
  );

  return (
    <MaxFontScaleContext value={1.15}>
      <Card
        label={[t('home.grid.title'), ...rowSummaries].join('. ')}
        onPress={() => navigation.navigate('History')}
        style={styles.card}
      >
        <View style={styles.titles}>
          <View style={styles.cell}>
            <Text variant="caption" color="secondaryText" isBold>
              {t('home.grid.title')}
            </Text>
          </View>
          {rows.map(({ title }) => (
            <View key={title} style={styles.cell}>
              <Text variant="secondary" isBold>
                {title}
              </Text>
            </View>
          ))}
        </View>
        <LinearGradient
          colors={colors.gridGradient}
          start={[0, 0]}
          end={[1, 1]}
          style={styles.panel}
        >
          {days.map(({ dayIndex }, columnIndex) => {
            const isToday = columnIndex === days.length - 1;
            return (
              <View key={dayIndex} style={styles.column}>
                <View style={styles.cell}>
                  <View style={[styles.weekday, isToday && { backgroundColor: colors.card }]}>
                    <Text variant="caption" isBold isCentered>
                      {formatDay(dayIndex, 'narrowWeekday')}
                    </Text>
                  </View>
                </View>
                {rows.map((row) => (
                  <View key={row.title} style={styles.cell}>
                    <Mark row={row} isDone={row.marks[columnIndex]} isToday={isToday} />
                  </View>
                ))}
              </View>
            );
          })}
        </LinearGradient>
      </Card>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingHorizontal: 3, paddingVertical: 3 },
  titles: { paddingHorizontal: spacing.md, paddingVertical: 6 },
  panel: {
    ...shapes.button,
    borderTopLeftRadius: 6,
    borderBottomLeftRadius: 6,
    flex: 1,
    flexDirection: 'row',
    padding: 6,
  },
  column: { flex: 1, alignItems: 'center' },
  cell: { height: 31, justifyContent: 'center' },
  weekday: { ...shapes.capsule, minWidth: 27, paddingVertical: 2 },
  mark: {
    ...shapes.capsule,
    width: 25,
    height: 25,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  optionalMark: { ...shapes.capsule, width: 4, height: 4 },
});
