import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

const PREVIEW_FILES = {
  honey: require('../../../assets/icons/previews/honey.png'),
  mint: require('../../../assets/icons/previews/mint.png'),
  midnight: require('../../../assets/icons/previews/midnight.png'),
  berry: require('../../../assets/icons/previews/berry.png'),
  charcoal: require('../../../assets/icons/previews/charcoal.png'),
};

const CORNER_RADIUS_RATIO = 0.225;

/** Returns the style of a square with the corners that iOS gives an app icon. */
export function getIconShape(size) {
  return {
    width: size,
    height: size,
    borderRadius: size * CORNER_RADIUS_RATIO,
    borderCurve: 'continuous',
  };
}

export function AppIconImage({ iconId, size }) {
  const { colors } = useTheme();
  return (
    <Image
      aria-hidden
      source={PREVIEW_FILES[iconId]}
      style={[getIconShape(size), styles.outline, { borderColor: colors.track }]}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderWidth: StyleSheet.hairlineWidth },
});
