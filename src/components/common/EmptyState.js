import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Text } from './Text';
import { useTheme } from '../../context/ThemeContext';
import { shapes, spacing } from '../../styles/layout';
import { Mascot } from '../artwork/Mascot';

/** Fills a screen that has nothing to show. `action` holds the props of the next step's Button. */
export function EmptyState({ title, message, action, mood = 'sleep' }) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.halo, { backgroundColor: colors.halo }]}>
        <Mascot mood={mood} size={144} />
      </View>
      <Text role="heading" variant="title" isCentered size={24}>
        {title}
      </Text>
      <Text color="secondaryText" isCentered>
        {message}
      </Text>
      {action && <Button style={styles.button} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  halo: {
    ...shapes.capsule,
    width: 208,
    height: 208,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
  },
  button: { marginTop: spacing.md },
});
