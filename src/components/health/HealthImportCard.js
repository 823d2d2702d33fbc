import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HealthImportStatus } from './HealthImportStatus';
import { useFormatters } from '../../context/LocaleContext';
import { useActions, useAppStore } from '../../context/RuntimeContext';
import { getDayIndex, getMinuteOfDay } from '../../domain/days';
import { spacing } from '../../styles/layout';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';

const BUTTON_LABEL_KEYS = {
  reading: 'health.import.inProgress',
  failed: 'common.retry',
  empty: 'common.retry',
};

export function HealthImportCard() {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  const { importHealthHistory } = useActions();
  const lastImportAt = useAppStore((state) => state.preferences.lastHealthImportAt);
  const [importState, setImportState] = useState({ status: 'idle' });

  function showProgress({ progress, sampleCount }) {
    setImportState({ status: 'reading', progress, sampleCount });
  }

  async function handleImport() {
    showProgress({ progress: 0, sampleCount: 0 });
    setImportState(await importHealthHistory(showProgress));
  }

  function formatLastImport(date) {
    return t('health.import.last', {
      date: formatDay(getDayIndex(date)),
      time: formatTime(getMinuteOfDay(date)),
    });
  }

  return (
    <Card style={styles.card}>
      <ListRow
        icon="download"
        title={t('health.import.title')}
        subtitle={t('health.import.subtitle')}
      />
      <HealthImportStatus {...importState} />
      <Button
        label={t(BUTTON_LABEL_KEYS[importState.status] ?? 'health.import.start')}
        isCompact
        isLoading={importState.status === 'reading'}
        onPress={handleImport}
      />
      <Text variant="caption" color="secondaryText" isCentered>
        {lastImportAt ? formatLastImport(new Date(lastImportAt)) : t('health.import.never')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
