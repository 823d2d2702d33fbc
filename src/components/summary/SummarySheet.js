import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SummaryCard } from './SummaryCard';
import { useAppStore } from '../../context/RuntimeContext';
import { getPeriodSummary } from '../../domain/summary';
import { selectStatistics } from '../../store/selectors';
import { lightColors } from '../../styles/colors';
import { spacing } from '../../styles/layout';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { ShareButton } from '../common/ShareButton';

const IMAGE_WIDTH = 390;

/** The sheet that shows and shares the SummaryCard of `range`. `Days` is the component for its days. */
export function SummarySheet({ title, periodName, range, highlightId, Days }) {
  const { t } = useTranslation();
  const statistics = useAppStore(selectStatistics);
  const summary = getPeriodSummary(statistics, range);
  const formatDays = ({ part, total }) => t('common.daysOfTotal', { part, count: total });
  const card = (
    <SummaryCard periodName={periodName} summary={summary} highlightId={highlightId}>
      <Days statistics={statistics} range={range} />
    </SummaryCard>
  );

  if (summary.isEmpty) {
    return (
      <Screen kind="sheet" title={title}>
        <EmptyState title={t('summary.empty.title')} message={t('summary.empty.message')} />
      </Screen>
    );
  }

  const shareMessage = t('summary.shareMessage', {
    period: periodName,
    brushed: formatDays(summary.brushed),
    twice: formatDays(summary.twice),
    flossed: formatDays(summary.flossed),
  });
  return (
    <Screen
      kind="sheet"
      title={title}
      footer={
        <ShareButton imageName={periodName} message={shareMessage}>
          <View style={styles.image}>{card}</View>
        </ShareButton>
      }
    >
      {card}
    </Screen>
  );
}

const styles = StyleSheet.create({
  image: { width: IMAGE_WIDTH, padding: spacing.lg, backgroundColor: lightColors.backgroundTop },
});
