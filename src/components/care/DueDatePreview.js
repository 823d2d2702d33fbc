import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../context/LocaleContext';
import { spacing } from '../../styles/layout';
import { CareArtwork } from '../artwork/CareArtwork';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

/** The day on which the care of `kind` will be due once the form is saved. */
export function DueDatePreview({ kind, dueDayIndex }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  return (
    <Card accessible style={styles.card}>
      <CareArtwork kind={kind} size={84} />
      <View style={styles.texts}>
        <Text variant="secondary" color="secondaryText" isBold>
          {t(`care.${kind}.dueDate`)}
        </Text>
        <Text variant="title" size={24}>
          {formatDay(dueDayIndex)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1 },
});
