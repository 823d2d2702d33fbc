import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../styles/layout';
import { Mascot } from '../../artwork/Mascot';
import { Card } from '../../common/Card';
import { ListRow } from '../../common/ListRow';

/** The mascot beside an observation. Without `hasData`, it says that four weeks are needed. */
export function InsightCard({ hasData, title, message }) {
  const { t } = useTranslation();
  return (
    <Card accessible style={styles.card}>
      <ListRow
        leading={<Mascot mood={hasData ? 'smile' : 'sleep'} size={56} />}
        title={hasData ? title : t('stats.insightPending.title')}
        subtitle={hasData ? message : t('stats.insightPending.message')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
