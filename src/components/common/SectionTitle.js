import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { spacing } from '../../styles/layout';

export function SectionTitle({ children }) {
  return (
    <Text role="heading" variant="secondary" color="secondaryText" isBold style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs, paddingHorizontal: spacing.xs },
});
