import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useTheme } from '../../context/ThemeContext';
import { MIN_TOUCH_SIZE, shapes } from '../../styles/layout';

const BACKGROUNDS = { raised: 'card', tinted: 'accentTint', plain: 'transparent' };

/** A round button. `variant` is 'raised' on the background, and 'tinted' or 'plain' in a card. */
export function IconButton({ icon, color = 'text', variant = 'raised', style, ...props }) {
  const { colors } = useTheme();
  return (
    <Touchable
      style={[
        styles.button,
        { backgroundColor: colors[BACKGROUNDS[variant]] },
        variant === 'raised' && { boxShadow: colors.cardShadow },
        style,
      ]}
      {...props}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...shapes.capsule,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
