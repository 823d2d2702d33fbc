import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../context/LocaleContext';
import { spacing } from '../../styles/layout';
import { Figure } from '../common/Figure';
import { Text } from '../common/Text';

function CountFigure({ count, unitKey }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return <Figure value={formatNumber(count)} caption={t(unitKey, { count })} />;
}

/** The number of each kind of record in a backup, as a row of a ListGroup. */
export function BackupContents({ sessions, achievements, careRecords, caption }) {
  return (
    <View style={styles.contents}>
      <View style={styles.figures}>
        <CountFigure count={sessions.length} unitKey="backups.sessionUnit" />
        <CountFigure count={achievements.length} unitKey="backups.badgeUnit" />
        <CountFigure count={careRecords.length} unitKey="backups.careUnit" />
      </View>
      <Text variant="caption" color="secondaryText" isCentered>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  contents: { gap: spacing.md, paddingVertical: 14 },
  figures: { flexDirection: 'row' },
});
