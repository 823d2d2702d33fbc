// Fixed illustrations of the Pro features. They show none of the user's data.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../context/LocaleContext';
import { useAppStore, useServices } from '../../context/RuntimeContext';
import { PRO_ICON_IDS, PRO_SOUND_IDS } from '../../domain/entitlement';
import { getPeriodPage } from '../../domain/periods';
import { DEFAULT_PLAN } from '../../domain/plan';
import { getTimeOfDay, LATE_DAY_START_HOUR } from '../../domain/timesOfDay';
import { selectStatistics } from '../../store/selectors';
import { AppIconImage } from '../appIcon/AppIconImage';
import { BarChart } from '../charts/BarChart';
import { TrendChart } from '../charts/TrendChart';
import { FigureRow } from '../common/Figure';
import { IconDisc } from '../common/IconDisc';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { HealthConnection } from '../health/HealthConnection';
import { usePeriodLabels } from '../stats/usePeriodLabels';

const CHART_HEIGHT = 112;
const CONSISTENCY_PERCENTS = [57, 71, 71, 86, 86, 100, 86, 100];
const FLOSS_PERCENTS = [29, 43, 29, 57, 71, 71, 86, 100];
const DURATIONS_SEC = [98, 104, 101, 110, 114, 112, 119, 120];
const HOUR_COUNTS = [0, 1, 9, 31, 12, 2, 0, 0, 3, 5, 1, 0, 0, 0, 0, 1, 8, 26, 14, 3, 1, 0, 0, 0];

/** Returns a function that makes chart columns of `values`, labelled as the latest weeks. */
function useWeekColumns() {
  const page = getPeriodPage(useAppStore(selectStatistics), { granularity: 'weekly' });
  const { formatAxisLabel } = usePeriodLabels(page);
  return (values, getFields) =>
    values.map((value, index) => ({
      value,
      axisLabel: formatAxisLabel(page.periods[index], index),
      ...getFields?.(value),
    }));
}

function ConsistencyExample() {
  const { formatPercent } = useFormatters();
  const buildColumns = useWeekColumns();
  const columns = buildColumns(CONSISTENCY_PERCENTS, (value) => ({
    color: 'mutedSuccessBar',
    valueLabel: formatPercent(value),
  }));
  return <BarChart height={CHART_HEIGHT} columns={columns} />;
}

function TimeOfDayExample() {
  const { formatHour } = useFormatters();
  const columns = HOUR_COUNTS.map((value, offset) => {
    const hour = (LATE_DAY_START_HOUR + offset) % HOUR_COUNTS.length;
    return {
      value,
      color: getTimeOfDay(hour),
      axisLabel: hour % 6 === 0 ? formatHour(hour) : null,
    };
  });
  return <BarChart height={CHART_HEIGHT} columns={columns} />;
}

function FlossingExample() {
  const buildColumns = useWeekColumns();
  return <TrendChart height={CHART_HEIGHT} color="floss" columns={buildColumns(FLOSS_PERCENTS)} />;
}

function DurationExample() {
  const { formatDuration } = useFormatters();
  const buildColumns = useWeekColumns();
  const columns = buildColumns(DURATIONS_SEC, (value) => ({
    color: 'accent',
    outlineValue: DEFAULT_PLAN.targetSec,
    valueLabel: formatDuration(value),
  }));
  return <BarChart height={CHART_HEIGHT} columns={columns} />;
}

function HealthExample() {
  return <HealthConnection status="synced" />;
}

function SoundsExample() {
  const { t } = useTranslation();
  const { timerAudio } = useServices();
  return (
    <FigureRow>
      {PRO_SOUND_IDS.map((soundId) => (
        <Touchable
          key={soundId}
          label={t('sounds.preview', { name: t(`sounds.${soundId}.name`) })}
          isRepeatable
          onPress={() => timerAudio.playCue(soundId, 'quadrant')}
          style={styles.item}
        >
          <IconDisc icon="play" size={56} />
          <Text variant="caption" isBold isCentered>
            {t(`sounds.${soundId}.name`)}
          </Text>
        </Touchable>
      ))}
    </FigureRow>
  );
}

function IconsExample() {
  const { t } = useTranslation();
  return (
    <FigureRow>
      {PRO_ICON_IDS.map((iconId) => (
        <View key={iconId} style={styles.item}>
          <AppIconImage iconId={iconId} size={58} />
          <Text variant="caption" isBold isCentered>
            {t(`appIcon.names.${iconId}`)}
          </Text>
        </View>
      ))}
    </FigureRow>
  );
}

/** The example of each Pro feature, by `featureId`. */
export const PRO_EXAMPLES = {
  consistency: ConsistencyExample,
  timeOfDay: TimeOfDayExample,
  flossing: FlossingExample,
  averageDuration: DurationExample,
  health: HealthExample,
  sounds: SoundsExample,
  icons: IconsExample,
};

const styles = StyleSheet.create({
  item: { flex: 1, alignItems: 'center', gap: 6 },
});
