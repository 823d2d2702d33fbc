import { StyleSheet, View } from 'react-native';

import { CARE_STATUS_TONES } from './careAppearance';
import { CareDates } from './CareDates';
import { CareRing } from './CareRing';
import { useBrushTranslation } from '../../hooks/useBrushTranslation';
import { spacing } from '../../styles/layout';
import { Card } from '../common/Card';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';

/** The ring, status and dates of `summary`, above the buttons in `children`. */
export function CareCard({ summary, children }) {
  const { t } = useBrushTranslation();
  const { kind, status } = summary;
  const statusKey = status === 'soon' ? `care.${kind}.soon` : `care.status.${status}`;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <CareRing summary={summary} />
        <View style={styles.titles}>
          <Text role="heading" variant="title" size={22}>
            {t(`care.${kind}.title`)}
          </Text>
          <Pill tone={CARE_STATUS_TONES[status]} label={t(statusKey)} />
        </View>
      </View>
      {status === 'noDate' ? (
        <Text variant="secondary" color="secondaryText">
          {t(`care.${kind}.noDate`)}
        </Text>
      ) : (
        <CareDates summary={summary} />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  titles: { flex: 1, alignItems: 'flex-start' },
});
