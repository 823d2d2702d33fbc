import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AccentGradient } from './AccentGradient';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTheme } from '../../context/ThemeContext';
import { TONES } from '../../styles/colors';
import { MIN_TOUCH_SIZE, shapes, spacing } from '../../styles/layout';

const VARIANTS = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: TONES.accent,
  danger: TONES.danger,
  plain: { foreground: 'accentText', background: 'transparent' },
};
const DISABLED_PRIMARY_TONE = { foreground: 'text', background: 'outline' };

/** `variant` is a key of VARIANTS. `detail` is lighter text after the label. */
export function Button({
  label,
  detail,
  icon,
  variant = 'primary',
  isCompact = variant === 'plain',
  isLoading,
  isDisabled,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const isPrimary = variant === 'primary';
  const { foreground, background } =
    isPrimary && isDisabled ? DISABLED_PRIMARY_TONE : VARIANTS[variant];
  const hasGradient = isPrimary && !isDisabled;
  const Surface = hasGradient ? AccentGradient : View;

  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[
        shapes.button,
        { backgroundColor: colors[background] },
        hasGradient && !isCompact && { boxShadow: colors.accentShadow },
        style,
      ]}
      {...props}
    >
      <Surface style={[styles.surface, isCompact && styles.compactSurface]}>
        {isLoading && <ActivityIndicator color={colors[foreground]} />}
        {icon && !isLoading && <Icon name={icon} color={foreground} />}
        <Text
          variant={isCompact ? 'body' : 'heading'}
          color={foreground}
          isBold
          isCentered
          style={styles.label}
        >
          {label}
        </Text>
        {detail && <Text color={foreground}>{detail}</Text>}
      </Surface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  surface: {
    ...shapes.button,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  compactSurface: { minHeight: MIN_TOUCH_SIZE + spacing.xs },
  label: { flexShrink: 1 },
});
