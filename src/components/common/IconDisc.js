import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { useTheme } from '../../context/ThemeContext';
import { TONES } from '../../styles/colors';
import { shapes } from '../../styles/layout';

/** An icon on a tinted circle. `tone` is a key of TONES. */
export function IconDisc({ icon, tone = 'accent', size = 40 }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { ...shapes.capsule, alignItems: 'center', justifyContent: 'center' },
});
