import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { spacing } from '../../styles/layout';

/** The explanation between the title of a screen and its choices. */
export function IntroText({ children }) {
  return (
    <Text color="secondaryText" style={styles.text}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { marginBottom: spacing.sm, paddingHorizontal: spacing.xs },
});
