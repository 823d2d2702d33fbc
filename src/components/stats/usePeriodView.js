import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getPeriodPage } from '../../domain/periods';

/**
 * Holds the granularity, page and selected column of a chart. Returns the `page` of getPeriodPage,
 * the `paging` of a PageSwitcher, the `selection` of a Chart, and `setGranularity`.
 */
export function usePeriodView(statistics, { granularity: initialGranularity, pageSize }) {
  const { t } = useTranslation();
  const [view, setView] = useState({
    granularity: initialGranularity,
    pageIndex: 0,
    selectedIndex: null,
  });
  const { granularity, pageIndex, selectedIndex } = view;
  const page = getPeriodPage(statistics, { granularity, pageIndex, pageSize });
  const showPage = (changes) => setView({ ...view, ...changes, selectedIndex: null });

  return {
    page,
    paging: {
      previous: {
        label: t('stats.earlier'),
        isDisabled: !page.hasEarlierPage,
        onPress: () => showPage({ pageIndex: pageIndex + 1 }),
      },
      next: {
        label: t('stats.later'),
        isDisabled: pageIndex === 0,
        onPress: () => showPage({ pageIndex: pageIndex - 1 }),
      },
    },
    selection: {
      selectedIndex,
      selectIndex: (index) => setView({ ...view, selectedIndex: index }),
    },
    setGranularity: (value) => showPage({ granularity: value, pageIndex: 0 }),
  };
}
