import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FACE_WEIGHTS, getFaceWeight, setFaceWeight } from '../../domain/pacing';
import { getFaceDurationSec } from '../../domain/plan';
import { shapes, spacing } from '../../styles/layout';
import { FACE_COLORS } from '../artwork/mouth/PacingMouth';
import { SegmentedControl } from '../common/SegmentedControl';
import { Text } from '../common/Text';

/** The legend entry and total time of one `face`, and its weight when the pacing is custom. */
export function FacePacingRow({ face, plan, onChange }) {
  const { t } = useTranslation();
  const weightOptions = Object.entries(FACE_WEIGHTS).map(([weightName, value]) => ({
    value,
    label: t(`plan.pacing.weights.${weightName}`),
  }));

  function handleWeightChange(weight) {
    onChange({ areaWeights: setFaceWeight(plan.areaWeights, face, weight) });
  }

  return (
    <View style={styles.row}>
      <View accessible style={styles.legend}>
        <View style={[styles.swatch, { backgroundColor: FACE_COLORS[face] }]} />
        <Text isBold style={styles.name}>
          {t(`faces.${face}`)}
        </Text>
        <Text variant="secondary" color="secondaryText" style={styles.total}>
          {t('plan.pacing.faceTotal', { count: getFaceDurationSec(plan, face) })}
        </Text>
      </View>
      {plan.pacing === 'custom' && (
        <SegmentedControl
          label={t(`faces.${face}`)}
          options={weightOptions}
          value={getFaceWeight(plan.areaWeights, face)}
          onChange={handleWeightChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: 14 },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { ...shapes.capsule, width: 14, height: 14 },
  name: { flex: 1 },
  total: { maxWidth: '45%', textAlign: 'right' },
});
