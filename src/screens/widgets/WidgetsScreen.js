import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IntroText } from '../../components/common/IntroText';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Text } from '../../components/common/Text';
import { HomeScreenPreview } from '../../components/widgets/HomeScreenPreview';
import { WidgetInstructions } from '../../components/widgets/WidgetInstructions';
import { useFormatters } from '../../context/LocaleContext';
import { useAppStore } from '../../context/RuntimeContext';
import { buildWidgetEntry } from '../../presenters/widgetSnapshot';
import { selectStatistics } from '../../store/selectors';

const WIDGET_SIZES = ['small', 'medium', 'large'];

export function WidgetsScreen() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const statistics = useAppStore(selectStatistics);
  const brushingTimes = useAppStore((state) => state.plan.brushingTimes);
  const [size, setSize] = useState('medium');
  const context = { statistics, brushingTimes, t, formatters };
  const entry = buildWidgetEntry(statistics.todayIndex, context);

  return (
    <Screen kind="stack" title={t('widgets.title')}>
      <IntroText>{t('widgets.introduction')}</IntroText>
      <SegmentedControl
        label={t('widgets.title')}
        options={WIDGET_SIZES.map((value) => ({ value, label: t(`widgets.sizes.${value}.title`) }))}
        value={size}
        onChange={setSize}
      />
      <HomeScreenPreview size={size} entry={entry} />
      <Text variant="secondary" color="secondaryText" isCentered>
        {t(`widgets.sizes.${size}.description`)}
      </Text>
      <WidgetInstructions />
    </Screen>
  );
}
