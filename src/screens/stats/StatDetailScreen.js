import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/common/Card';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { STAT_DETAILS } from '../../components/stats/details/statDetails';
import { LockedStatCard } from '../../components/stats/LockedStatCard';
import { PagedContent } from '../../components/stats/PagedContent';
import { usePeriodView } from '../../components/stats/usePeriodView';
import { useAppStore } from '../../context/RuntimeContext';
import { selectIsPro, selectStatistics } from '../../store/selectors';

const DETAIL_GRANULARITIES = ['weekly', 'monthly'];

/** The frame of the four Pro statistics. `route.params.statId` selects one. */
export function StatDetailScreen({ route }) {
  const { t } = useTranslation();
  const { statId } = route.params;
  const { Chart, Extras } = STAT_DETAILS[statId];
  const statistics = useAppStore(selectStatistics);
  const isPro = useAppStore(selectIsPro);
  const view = usePeriodView(statistics, { granularity: 'weekly' });
  const title = t(`stats.${statId}.title`);

  if (!isPro) {
    return (
      <Screen kind="stack" title={title}>
        <LockedStatCard statId={statId} />
      </Screen>
    );
  }

  return (
    <Screen kind="stack" title={title}>
      <SegmentedControl
        label={title}
        options={DETAIL_GRANULARITIES.map((value) => ({
          value,
          label: t(`stats.granularities.${value}`),
        }))}
        value={view.page.granularity}
        onChange={view.setGranularity}
      />
      <Card style={styles.stack}>
        <PagedContent name={title} view={view}>
          <View style={styles.stack}>
            <Chart statistics={statistics} view={view} />
          </View>
        </PagedContent>
      </Card>
      <Extras statistics={statistics} page={view.page} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 10 },
});
