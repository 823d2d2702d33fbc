import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { useFormatters } from '../../context/LocaleContext';
import { useTheme } from '../../context/ThemeContext';
import {
  joinDuration,
  MANUAL_DURATION_SEC_RANGE,
  parseDuration,
  splitDuration,
} from '../../domain/manualEntry';
import { MIN_TOUCH_SIZE, shapes, spacing } from '../../styles/layout';
import { FONT_FAMILIES } from '../../styles/typography';
import { IconDisc } from '../common/IconDisc';
import { Notice } from '../common/Notice';
import { Stepper } from '../common/Stepper';
import { Text } from '../common/Text';

function DigitsField({ label, isValid, textAlign, ...inputProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <TextInput
      aria-label={label}
      keyboardType="ascii-capable-number-pad"
      returnKeyType="done"
      inputAccessoryViewButtonLabel={t('common.done')}
      maxLength={2}
      allowFontScaling={false}
      selectTextOnFocus
      selectionColor={colors.accent}
      style={[styles.input, { textAlign, color: isValid ? colors.text : colors.dangerText }]}
      {...inputProps}
    />
  );
}

/** Minutes and seconds that can be typed or stepped. `onChange` receives the changed texts. */
export function DurationRow({ minutesText, secondsText, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDuration } = useFormatters();
  const isValid = parseDuration({ minutesText, secondsText }) !== null;

  return (
    <View style={styles.row}>
      <IconDisc icon="timer" />
      <Text isBold style={styles.title}>
        {t('history.form.duration')}
      </Text>
      <Stepper
        label={t('history.form.duration')}
        value={joinDuration({ minutesText, secondsText })}
        range={MANUAL_DURATION_SEC_RANGE}
        onChange={(value) => onChange(splitDuration(value))}
        style={styles.stepper}
      >
        <View
          style={[styles.fields, { backgroundColor: isValid ? colors.panel : colors.dangerTint }]}
        >
          <DigitsField
            label={t('history.form.minutes')}
            isValid={isValid}
            textAlign="right"
            value={minutesText}
            onChangeText={(text) => onChange({ minutesText: text })}
          />
          <Text aria-hidden isBold>
            :
          </Text>
          <DigitsField
            label={t('history.form.seconds')}
            isValid={isValid}
            textAlign="left"
            value={secondsText}
            onChangeText={(text) => onChange({ secondsText: text })}
          />
        </View>
      </Stepper>
      {!isValid && (
        <View style={styles.error}>
          <Notice
            tone="danger"
            message={t('history.form.durationError', {
              minimum: formatDuration(MANUAL_DURATION_SEC_RANGE.minimum),
              maximum: formatDuration(MANUAL_DURATION_SEC_RANGE.maximum),
            })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
  },
  title: { flexGrow: 1 },
  error: { width: '100%', marginTop: spacing.sm },
  stepper: { gap: spacing.xs },
  fields: { ...shapes.control, flexDirection: 'row', alignItems: 'center' },
  input: {
    width: 34,
    height: MIN_TOUCH_SIZE,
    fontFamily: FONT_FAMILIES[900],
    fontSize: 18,
    paddingHorizontal: 2,
  },
});
