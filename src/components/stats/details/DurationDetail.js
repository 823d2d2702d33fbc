import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Headline } from './Headline';
import { useFormatters } from '../../../context/LocaleContext';
import { AREA_COUNT } from '../../../domain/areas';
import {
  countSkippedAreas,
  listDurationTicks,
  summarizeDurations,
} from '../../../domain/durations';
import { listSessionsInRange } from '../../../domain/periods';
import { TARGET_SEC_RANGE } from '../../../domain/plan';
import { spacing } from '../../../styles/layout';
import { SkipHeatMouth } from '../../artwork/mouth/SkipHeatMouth';
import { BarChart } from '../../charts/BarChart';
import { Text } from '../../common/Text';
import { TitledCard } from '../../common/TitledCard';
import { usePeriodLabels } from '../usePeriodLabels';

const LISTED_AREA_COUNT = 3;
const MOUTH_SCALE = 0.46;

function TargetComparison({ durations: { averageSec, targetSec, differenceSec, comparison } }) {
  const { t } = useTranslation();
  const { formatDuration, formatSpokenDuration } = useFormatters();
  return (
    <Headline
      value={formatDuration(averageSec)}
      unit={t('stats.averageDuration.target', { duration: formatDuration(targetSec) })}
      label={formatSpokenDuration(averageSec)}
      pill={{
        tone: comparison === 'short' ? 'accent' : 'success',
        label: t(`stats.averageDuration.${comparison}`, { count: differenceSec }),
      }}
    />
  );
}

export function DurationChart({ statistics, view: { page, selection } }) {
  const { t } = useTranslation();
  const { formatDuration, formatSpokenDuration } = useFormatters();
  const { formatAxisLabel, formatPeriodName } = usePeriodLabels(page);
  const summarizeRange = (range) => summarizeDurations(listSessionsInRange(statistics, range));
  const selectedPeriod = page.periods[selection?.selectedIndex];
  const shownDurations = summarizeRange(selectedPeriod ?? page.range);

  const columns = page.periods.map((period, periodIndex) => {
    const axisLabel = formatAxisLabel(period, periodIndex);
    const durations = summarizeRange(period);
    if (!durations) return { axisLabel, value: null, outlineValue: 0 };
    return {
      axisLabel,
      value: durations.averageSec,
      outlineValue: durations.targetSec,
      color: period === (selectedPeriod ?? page.periods.at(-1)) ? 'accent' : 'mutedBar',
      summary: `${formatPeriodName(period)}: ${formatSpokenDuration(durations.averageSec)}`,
    };
  });
  const legend =
    columns.some(({ value, outlineValue }) => outlineValue > value) &&
    t('stats.averageDuration.legend');
  const maxSec = Math.max(
    TARGET_SEC_RANGE.minimum,
    ...columns.flatMap(({ value, outlineValue }) => [value, outlineValue]),
  );

  return (
    <>
      {shownDurations ? (
        <TargetComparison durations={shownDurations} />
      ) : (
        <Text color="secondaryText">{t('stats.emptyPeriod')}</Text>
      )}
      <BarChart
        height={140}
        yTicks={listDurationTicks(maxSec).map((value) => ({ value, label: formatDuration(value) }))}
        columns={columns}
        selection={selection}
      />
      <Text variant="caption" color="secondaryText" isCentered>
        {selectedPeriod ? formatPeriodName(selectedPeriod) : legend}
      </Text>
    </>
  );
}

export function DurationExtras({ statistics, page: { range } }) {
  const { t } = useTranslation();
  const sessions = listSessionsInRange(statistics, range);
  const { knownSessions, areas } = countSkippedAreas(sessions);
  const wholeSessionCount = sessions.filter(({ areasDone }) => areasDone === AREA_COUNT).length;

  return (
    <TitledCard title={t('stats.averageDuration.skippedTitle')}>
      <View style={styles.skips}>
        <SkipHeatMouth scale={MOUTH_SCALE} areas={areas} />
        <View style={styles.areaList}>
          {areas.slice(0, LISTED_AREA_COUNT).map(({ id, skipCount }) => (
            <View key={id} accessible>
              <Text variant="secondary" isBold>
                {t(`areas.${id}`)}
              </Text>
              <Text variant="caption" color="secondaryText">
                {t('common.sessionsOfTotal', { part: skipCount, count: knownSessions.length })}
              </Text>
            </View>
          ))}
          {areas.length === 0 && (
            <Text variant="secondary" color="secondaryText">
              {wholeSessionCount > 0
                ? t('stats.averageDuration.noSkips', { count: wholeSessionCount })
                : t('stats.averageDuration.noTimerSessions')}
            </Text>
          )}
        </View>
      </View>
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  skips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  areaList: { flexGrow: 1, flexBasis: 130, gap: 10 },
});
