import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useFormatters } from '../../context/LocaleContext';
import { getRecommendedTargetSec, TARGET_SEC_RANGE } from '../../domain/plan';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/layout';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ProgressRing } from '../common/ProgressRing';
import { Stepper } from '../common/Stepper';
import { Text } from '../common/Text';

function DurationRing({ targetSec, size }) {
  const { t } = useTranslation();
  const { formatDuration, formatSpokenDuration } = useFormatters();
  const summary = t('plan.duration.summary', { duration: formatSpokenDuration(targetSec) });
  return (
    <View accessible aria-label={summary}>
      <ProgressRing
        progress={targetSec / TARGET_SEC_RANGE.maximum}
        size={size}
        strokeWidth={size / 12}
      >
        <Text variant="figure" size={size / 3.8}>
          {formatDuration(targetSec)}
        </Text>
        <Text variant="caption" color="secondaryText" isCentered>
          {t('plan.duration.perSession')}
        </Text>
      </ProgressRing>
    </View>
  );
}

/** Edits `plan.targetSec`, and explains the recommendation. `onChange` receives the changed field. */
export function DurationEditor({ plan, ringSize = 136, onChange }) {
  const { t } = useTranslation();
  const { formatDuration, formatSpokenDuration } = useFormatters();
  const recommendedSec = getRecommendedTargetSec(plan);

  function handleChange(targetSec) {
    onChange({ targetSec });
    AccessibilityInfo.announceForAccessibility(formatSpokenDuration(targetSec));
  }

  return (
    <Card style={styles.card}>
      <Stepper
        label={t('plan.duration.title')}
        value={plan.targetSec}
        range={TARGET_SEC_RANGE}
        onChange={handleChange}
        style={styles.stepper}
      >
        <DurationRing targetSec={plan.targetSec} size={ringSize} />
      </Stepper>
      <View style={styles.recommendation}>
        {plan.targetSec === recommendedSec ? (
          <Text variant="secondary" color="secondaryText" isCentered>
            {t(plan.braces ? 'plan.duration.bracesReason' : 'plan.duration.standardReason')}
          </Text>
        ) : (
          <Button
            variant="plain"
            label={t('plan.duration.useRecommended', { duration: formatDuration(recommendedSec) })}
            onPress={() => handleChange(recommendedSec)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  stepper: { alignSelf: 'stretch', justifyContent: 'space-evenly', gap: 0 },
  // The height of the button, so that the card keeps its size when the button replaces the text.
  recommendation: { minHeight: MIN_TOUCH_SIZE + spacing.xs, justifyContent: 'center' },
});
