import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PagedContent } from './PagedContent';
import { usePeriodView } from './usePeriodView';
import { useFormatters } from '../../context/LocaleContext';
import { MONTHS_PER_YEAR } from '../../domain/days';
import { spacing } from '../../styles/layout';
import { MonthGrid } from '../charts/MonthGrid';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** Twelve months, paged through the years. A tap opens a month's summary. `kind` is that of MonthGrid. */
export function YearGrid({ statistics, kind, name }) {
  const { t } = useTranslation();
  const { formatDayTitle } = useFormatters();
  const navigation = useNavigation();
  const view = usePeriodView(statistics, { granularity: 'monthly', pageSize: MONTHS_PER_YEAR });
  const countField = kind === 'floss' ? 'flossDayCount' : 'activeDayCount';

  return (
    <>
      <Text variant="secondary" color="secondaryText">
        {t(`stats.heatmap.totals.${kind}`, { count: view.page.range[countField] })}
      </Text>
      <PagedContent name={name} view={view}>
        <View style={styles.months}>
          {view.page.periods.map((month) => (
            <Touchable
              key={month.firstDayIndex}
              label={`${formatDayTitle(month.firstDayIndex, 'monthYear')}, ${t('common.dayCount', { count: month[countField] })}`}
              accessibilityHint={t('summary.openHint')}
              disabled={month.lastDayIndex < statistics.firstRecordDayIndex}
              onPress={() =>
                navigation.navigate('MonthSummary', { monthStartIndex: month.firstDayIndex })
              }
              style={styles.month}
            >
              <Text variant="caption" color="secondaryText" isBold>
                {formatDayTitle(month.firstDayIndex, 'shortMonth')}
              </Text>
              <MonthGrid statistics={statistics} range={month} kind={kind} />
            </Touchable>
          ))}
        </View>
      </PagedContent>
    </>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs, marginHorizontal: -5 },
  month: { width: '25%', paddingHorizontal: 5 },
});
