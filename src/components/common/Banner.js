import { StyleSheet, View } from 'react-native';

import { AccentGradient } from './AccentGradient';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { ThemeProvider } from '../../context/ThemeContext';
import { shapes, spacing } from '../../styles/layout';

/** A prominent link on the accent gradient, with `leading` artwork and optional `children` below its texts. */
export function Banner({ leading, title, subtitle, onPress, children }) {
  // The accent gradient is light in both themes.
  return (
    <ThemeProvider colorScheme="light">
      <Touchable label={`${title}, ${subtitle}`} onPress={onPress}>
        <AccentGradient style={styles.banner}>
          {leading}
          <View style={styles.texts}>
            <Text variant="heading" color="onAccent">
              {title}
            </Text>
            <Text variant="secondary" color="onAccent">
              {subtitle}
            </Text>
            {children}
          </View>
          <Icon name="chevron-forward" size={18} color="onAccent" />
        </AccentGradient>
      </Touchable>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...shapes.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: { flex: 1 },
});
