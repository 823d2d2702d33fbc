import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { WidgetCard } from '../../components/widgets/WidgetCard';
import { WidgetInstructions } from '../../components/widgets/WidgetInstructions';
import { useFormatters } from '../../context/LocaleContext';
import { useAppStore } from '../../context/RuntimeContext';
import { buildWidgetEntry } from '../../domain/widgetSnapshot';
import { selectStatistics } from '../../store/selectors';
import { spacing } from '../../styles/layout';

export function WidgetsScreen() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const statistics = useAppStore(selectStatistics);
  const brushingTimes = useAppStore((state) => state.plan.brushingTimes);
  const context = { statistics, brushingTimes, t, formatters };
  const entry = buildWidgetEntry(statistics.todayIndex, statistics.currentStreak, context);

  return (
    <Screen kind="stack" title={t('widgets.title')}>
      <Text color="secondaryText" style={styles.introduction}>
        {t('widgets.introduction')}
      </Text>
      <WidgetCard size="small" entry={entry} />
      <WidgetCard size="medium" entry={entry} />
      <WidgetCard size="large" entry={entry} />
      <WidgetInstructions />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.xs },
});
