import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles/layout';
import { Pill } from '../../common/Pill';
import { Quantity } from '../../common/Quantity';

/** A Quantity with an optional `pill`, the props of a Pill, at the end of its row. */
export function Headline({ pill, ...quantityProps }) {
  return (
    <View style={styles.row}>
      <Quantity {...quantityProps} />
      {pill && <Pill {...pill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
