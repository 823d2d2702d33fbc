import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { spacing } from '../../styles/layout';

/** A numeric `value` above its `caption`. Several of them share a row equally. */
export function Figure({ value, caption, leading, label = `${value} ${caption}` }) {
  return (
    <View accessible aria-label={label} style={styles.figure}>
      <View style={styles.valueRow}>
        {leading}
        <Text variant="figure">{value}</Text>
      </View>
      <Text variant="caption" color="secondaryText" isCentered>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1, alignItems: 'center' },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
