import { StyleSheet, View } from 'react-native';

import { Text } from '../common/Text';

/** A large numeric `value` followed by its `unit`. */
export function Quantity({ leading, value, unit, label = `${value} ${unit}` }) {
  return (
    <View accessible aria-label={label} style={styles.row}>
      {leading}
      <Text variant="figure" size={28}>
        {value}
      </Text>
      <Text variant="secondary" color="secondaryText" style={styles.unit}>
        {unit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  unit: { alignSelf: 'flex-end', marginBottom: 3 },
});
