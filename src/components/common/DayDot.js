import { StyleSheet, View } from 'react-native';

import { Icon, TIME_OF_DAY_ICONS } from './Icon';
import { useTheme } from '../../context/ThemeContext';
import { shapes } from '../../styles/layout';

function getAppearance(kind, isDone) {
  if (kind === 'floss') {
    return isDone
      ? { icon: 'floss', foreground: 'onFill', background: 'floss' }
      : { icon: 'floss', foreground: 'flossText', background: 'flossTint', border: 'floss' };
  }
  const icon = TIME_OF_DAY_ICONS[kind];
  return isDone
    ? { icon: 'checkmark', foreground: 'onFill', background: 'success' }
    : { icon, foreground: 'accentText', background: 'accentTint', border: 'accent' };
}

/** The done or pending mark of one daily goal. `kind` is a time of day or 'floss'. */
export function DayDot({ kind, isDone, size = 46 }) {
  const { colors } = useTheme();
  const { icon, foreground, background, border } = getAppearance(kind, isDone);
  return (
    <View
      style={[
        styles.dot,
        { width: size, height: size, backgroundColor: colors[background] },
        border && [styles.pending, { borderColor: colors[border] }],
      ]}
    >
      <Icon name={icon} size={size * 0.52} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { ...shapes.capsule, alignItems: 'center', justifyContent: 'center' },
  pending: { borderWidth: 2, borderStyle: 'dashed' },
});
