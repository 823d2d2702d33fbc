import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityBars } from './ActivityBars';
import { ActivityTotals } from './ActivityTotals';
import { BarDetail } from './BarDetail';
import { StatCard } from './StatCard';
import { useFormatters } from '../../context/LocaleContext';
import { useAppStore } from '../../context/RuntimeContext';
import { getActivityPage, GRANULARITIES } from '../../domain/activity';
import { PageSwipe } from '../common/PageSwipe';
import { PageSwitcher } from '../common/PageSwitcher';
import { SegmentedControl } from '../common/SegmentedControl';
import { Text } from '../common/Text';

const INITIAL_VIEW = { granularity: 'daily', pageIndex: 0, selectedBarIndex: null };

export function ActivityCard({ statistics }) {
  const { t } = useTranslation();
  const { formatDay, formatDayRange } = useFormatters();
  const now = new Date(useAppStore((state) => state.nowMs));
  const [view, setView] = useState(INITIAL_VIEW);
  // The pinned card on Home shows this week, so a tap on it must too.
  useFocusEffect(useCallback(() => setView(INITIAL_VIEW), [setView]));
  const { granularity, pageIndex, selectedBarIndex } = view;
  const showPage = (changes) => setView({ ...view, ...changes, selectedBarIndex: null });

  const page = getActivityPage(statistics, { granularity, pageIndex, now });
  const { firstDayIndex } = page.bars[0];
  const { lastDayIndex } = page.bars.at(-1);
  const pageName =
    granularity === 'monthly'
      ? t('common.range', {
          first: formatDay(firstDayIndex, 'shortMonthYear'),
          last: formatDay(lastDayIndex, 'shortMonthYear'),
        })
      : formatDayRange({ firstDayIndex, lastDayIndex }, statistics.todayIndex);
  const paging = {
    previous: {
      label: t('stats.activity.earlier'),
      isDisabled: !page.hasEarlierPage,
      onPress: () => showPage({ pageIndex: pageIndex + 1 }),
    },
    next: {
      label: t('stats.activity.later'),
      isDisabled: pageIndex === 0,
      onPress: () => showPage({ pageIndex: pageIndex - 1 }),
    },
  };

  return (
    <StatCard statId="activity">
      <SegmentedControl
        label={t('stats.activity.title')}
        options={GRANULARITIES.map((value) => ({
          value,
          label: t(`stats.activity.${value}.name`),
        }))}
        value={granularity}
        onChange={(value) => showPage({ granularity: value, pageIndex: 0 })}
      />
      <ActivityTotals page={page} granularity={granularity} isCurrentPeriod={pageIndex === 0} />
      <PageSwipe testID="activity-swipe" {...paging}>
        <ActivityBars
          bars={page.bars}
          granularity={granularity}
          todayIndex={statistics.todayIndex}
          selectedBarIndex={selectedBarIndex}
          onSelectionChange={(barIndex) => setView({ ...view, selectedBarIndex: barIndex })}
        />
      </PageSwipe>
      {selectedBarIndex !== null && (
        <BarDetail bar={page.bars[selectedBarIndex]} granularity={granularity} />
      )}
      <PageSwitcher {...paging}>
        <Text variant="secondary" color="secondaryText" isBold isCentered>
          {pageName}
        </Text>
      </PageSwitcher>
    </StatCard>
  );
}
