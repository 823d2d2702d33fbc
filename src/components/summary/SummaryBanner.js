import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../context/LocaleContext';
import { useAppStore } from '../../context/RuntimeContext';
import { formatIsoDate } from '../../domain/days';
import { getTrackedRange } from '../../domain/periods';
import { findRecentlyEndedMonth } from '../../domain/summary';
import { selectStatistics } from '../../store/selectors';
import { Mascot } from '../artwork/Mascot';
import { Banner } from '../common/Banner';

/** Links to last month's summary in the first days of a month, if `isHiddenOnceOpened` until it is opened. */
export function SummaryBanner({ isHiddenOnceOpened }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const navigation = useNavigation();
  const statistics = useAppStore(selectStatistics);
  const openedSummaryDate = useAppStore((state) => state.installation.openedSummaryDate);
  const month = findRecentlyEndedMonth(statistics);
  if (!month) return null;
  if (isHiddenOnceOpened && openedSummaryDate === formatIsoDate(month.firstDayIndex)) return null;

  return (
    <Banner
      leading={<Mascot mood="cheer" size={52} />}
      title={t('summary.ready.title', { month: formatDay(month.firstDayIndex, 'month') })}
      subtitle={t('summary.ready.message', {
        part: month.activeDayCount,
        count: getTrackedRange(statistics, month).dayCount,
      })}
      onPress={() => navigation.navigate('MonthSummary', { monthStartIndex: month.firstDayIndex })}
    />
  );
}
