import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { MANUAL_DURATION_SEC_RANGE } from '../../domain/manualEntry';
import { isCompletedDuration } from '../../domain/sessions';
import { shapes, spacing } from '../../styles/layout';
import { FONT_FAMILIES } from '../../styles/typography';
import { Card } from '../common/Card';
import { ProgressRing } from '../common/ProgressRing';
import { Stepper } from '../common/Stepper';
import { Text } from '../common/Text';

/**
 * A number of seconds that can be typed or stepped, in a ring that fills up to `targetSec`.
 * `text` is kept as typed, and `durationSec` is its value or null when it is invalid.
 */
export function DurationField({ text, durationSec, targetSec, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isValid = durationSec !== null;
  const stepperValue = parseInt(text, 10) || 0;

  return (
    <Card>
      <Stepper
        label={t('history.form.duration')}
        value={stepperValue}
        range={MANUAL_DURATION_SEC_RANGE}
        onChange={(value) => onChange(String(value))}
        style={styles.stepper}
      >
        <ProgressRing
          progress={isValid ? durationSec / targetSec : 0}
          size={148}
          strokeWidth={12}
          color={isValid && isCompletedDuration(durationSec, targetSec) ? 'success' : 'accent'}
        >
          <TextInput
            aria-label={t('history.form.durationLabel')}
            value={text}
            onChangeText={onChange}
            keyboardType="ascii-capable-number-pad"
            returnKeyType="done"
            inputAccessoryViewButtonLabel={t('common.done')}
            maxLength={4}
            allowFontScaling={false}
            selectTextOnFocus
            selectionColor={colors.accent}
            style={[
              styles.input,
              isValid
                ? { color: colors.text, backgroundColor: colors.accentTint }
                : { color: colors.dangerText, backgroundColor: colors.dangerTint },
            ]}
          />
          <Text aria-hidden variant="caption" color="secondaryText">
            {t('timer.secondsUnit', { count: stepperValue })}
          </Text>
        </ProgressRing>
      </Stepper>
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: spacing.xxl },
  input: {
    ...shapes.control,
    width: 86,
    height: 48,
    marginBottom: 2,
    fontFamily: FONT_FAMILIES[900],
    fontSize: 32,
    textAlign: 'center',
  },
});
