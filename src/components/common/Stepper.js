import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { clampValue } from '../../domain/numbers';
import { spacing } from '../../styles/layout';

/**
 * Minus and plus buttons around `children`, which show `value`.
 * `range` is `{ minimum, maximum, step }`, and `label` names the value for VoiceOver.
 */
export function Stepper({ label, value, range, onChange, style, children }) {
  const { t } = useTranslation();
  const { minimum, maximum, step } = range;
  const changeValue = (delta) => onChange(clampValue(value + delta, minimum, maximum));

  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        icon="remove"
        variant="tinted"
        label={t('common.decrease', { name: label })}
        isRepeatable
        isDisabled={value <= minimum}
        onPress={() => changeValue(-step)}
      />
      {children}
      <IconButton
        icon="add"
        variant="tinted"
        label={t('common.increase', { name: label })}
        isRepeatable
        isDisabled={value >= maximum}
        onPress={() => changeValue(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
});
