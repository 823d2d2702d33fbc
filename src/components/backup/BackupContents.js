import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/layout';
import { CountFigure } from '../common/CountFigure';
import { Text } from '../common/Text';

/** The number of each kind of record in a backup, as a row of a ListGroup. */
export function BackupContents({ sessions, achievements, careRecords, caption }) {
  return (
    <View style={styles.contents}>
      <View style={styles.figures}>
        <CountFigure count={sessions.length} unitKey="stats.sessionsUnit" />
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
