import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { MANUAL_DURATION_SEC_RANGE } from '../../domain/manualEntry';
import { MIN_TOUCH_SIZE, shapes, spacing } from '../../styles/layout';
import { FONT_FAMILIES } from '../../styles/typography';
import { ListRow } from '../common/ListRow';
import { Stepper } from '../common/Stepper';

/** A number of seconds that can be typed or stepped. `text` is kept as typed, even when invalid. */
export function DurationField({ text, isInvalid, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const title = t('history.form.duration');
  return (
    <ListRow
      icon="timer"
      title={title}
      subtitle={t('history.form.durationUnit')}
      accessory={
        <Stepper
          label={title}
          value={parseInt(text, 10) || 0}
          range={MANUAL_DURATION_SEC_RANGE}
          onChange={(durationSec) => onChange(String(durationSec))}
          style={styles.stepper}
        >
          <TextInput
            aria-label={t('history.form.durationLabel')}
            value={text}
            onChangeText={onChange}
            keyboardType="ascii-capable-number-pad"
            returnKeyType="done"
            inputAccessoryViewButtonLabel={t('common.done')}
            maxLength={4}
            maxFontSizeMultiplier={1.2}
            selectTextOnFocus
            selectionColor={colors.accent}
            style={[
              styles.input,
              { color: colors.text, borderColor: isInvalid ? colors.dangerText : colors.track },
            ]}
          />
        </Stepper>
      }
    />
  );
}

const styles = StyleSheet.create({
  stepper: { gap: spacing.xs },
  input: {
    ...shapes.control,
    width: 62,
    height: MIN_TOUCH_SIZE,
    borderWidth: 1.5,
    fontFamily: FONT_FAMILIES[800],
    fontSize: 18,
    textAlign: 'center',
  },
});
