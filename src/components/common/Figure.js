import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { spacing } from '../../styles/layout';

/** A `value` above its `caption`. Several share a row equally. Set `isText` if `value` has letters. */
export function Figure({ value, caption, leading, isText, label = `${value} ${caption}` }) {
  return (
    <View accessible aria-label={label} style={styles.figure}>
      <View style={styles.valueRow}>
        {leading}
        <Text variant={isText ? 'heading' : 'figure'} numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
      </View>
      <Text variant="caption" color="secondaryText" isCentered>
        {caption}
      </Text>
    </View>
  );
}

export function FigureRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  figure: { flex: 1, alignItems: 'center' },
  valueRow: { minHeight: 29, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
