import { StyleSheet } from 'react-native';

import { AccentGradient } from './AccentGradient';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTheme } from '../../context/ThemeContext';
import { TONES } from '../../styles/colors';
import { MIN_TOUCH_SIZE, shapes } from '../../styles/layout';

const VARIANTS = {
  tinted: TONES.accent,
  raised: { foreground: 'accentText', background: 'card' },
  selected: { foreground: 'onAccent', background: 'accent' },
  plain: { foreground: 'secondaryText', background: 'transparent' },
};

/** A small button that shares a wrapping row with others. `variant` is a key of VARIANTS. */
export function Chip({ title, label = title, icon, variant = 'tinted', ...props }) {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      style={[styles.chip, { backgroundColor: colors[background] }]}
      {...props}
    >
      {variant === 'selected' && <AccentGradient style={StyleSheet.absoluteFill} />}
      {icon && <Icon name={icon} size={16} color={foreground} />}
      <Text variant="secondary" color={foreground} isBold>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...shapes.button,
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 10,
    overflow: 'hidden',
  },
});
