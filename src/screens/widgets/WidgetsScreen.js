import { useTranslation } from 'react-i18next';

import { IntroText } from '../../components/common/IntroText';
import { Screen } from '../../components/common/Screen';
import { WidgetCard } from '../../components/widgets/WidgetCard';
import { WidgetInstructions } from '../../components/widgets/WidgetInstructions';
import { useFormatters } from '../../context/LocaleContext';
import { useAppStore } from '../../context/RuntimeContext';
import { buildWidgetEntry } from '../../presenters/widgetSnapshot';
import { selectStatistics } from '../../store/selectors';

export function WidgetsScreen() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const statistics = useAppStore(selectStatistics);
  const brushingTimes = useAppStore((state) => state.plan.brushingTimes);
  const context = { statistics, brushingTimes, t, formatters };
  const entry = buildWidgetEntry(statistics.todayIndex, context);

  return (
    <Screen kind="stack" title={t('widgets.title')}>
      <IntroText>{t('widgets.introduction')}</IntroText>
      <WidgetCard size="small" entry={entry} />
      <WidgetCard size="medium" entry={entry} />
      <WidgetCard size="large" entry={entry} />
      <WidgetInstructions />
    </Screen>
  );
}
