import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';
import { spacing } from '../../styles/layout';

/** A Card with a heading, an optional `accessory` beside it, and spaced `children`. */
export function TitledCard({ title, accessory, children }) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
