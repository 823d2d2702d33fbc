import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Text } from './Text';
import { useWindowSize } from '../../hooks/useWindowSize';
import { spacing } from '../../styles/layout';
import { MascotScene } from '../artwork/scenes/MascotScene';

/** Fills a screen that has nothing to show. `action` holds the props of the next step's Button. */
export function EmptyState({ title, message, action, mood = 'sleep' }) {
  const { isShort } = useWindowSize();
  return (
    <View style={styles.container}>
      <View style={styles.scene}>
        <MascotScene accessoryIds={[]} mood={mood} height={isShort ? 148 : 208} />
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
  scene: { marginBottom: spacing.md },
  button: { minWidth: 232, marginTop: spacing.md },
});
