import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STEP_ROUTE_NAMES } from './steps';
import { shapes, spacing } from '../../styles/layout';
import { AccentGradient } from '../common/AccentGradient';
import { IconButton } from '../common/IconButton';
import { ProgressBar } from '../common/ProgressBar';

/** Back, and one progress segment per step. Only the segment of `stepIndex` grows in. */
export function StepHeader({ stepIndex }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progressValues = { position: stepIndex + 1, total: STEP_ROUTE_NAMES.length };

  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
      <View accessible aria-label={t('onboarding.progress', progressValues)} style={styles.bar}>
        {STEP_ROUTE_NAMES.map((routeName, segmentIndex) =>
          segmentIndex < stepIndex ? (
            <AccentGradient key={routeName} style={styles.segment} />
          ) : (
            <ProgressBar
              key={routeName}
              progress={segmentIndex === stepIndex ? 1 : 0}
              style={styles.segment}
            />
          ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  bar: { flex: 1, flexDirection: 'row', gap: spacing.xs, paddingRight: spacing.sm },
  segment: { ...shapes.capsule, flex: 1 },
});
