import { StyleSheet, View } from 'react-native';

import { IconDisc } from './IconDisc';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { spacing } from '../../styles/layout';

/** A `title` and its `value` above a bar of `progress`. `color` names a theme colour. */
export function MeterRow({ icon, tone, title, value, progress, color }) {
  return (
    <View accessible aria-label={`${title}, ${value}`} style={styles.row}>
      <IconDisc icon={icon} tone={tone} />
      <View style={styles.meter}>
        <View style={styles.texts}>
          <Text isBold>{title}</Text>
          <Text variant="secondary" color="secondaryText">
            {value}
          </Text>
        </View>
        <ProgressBar progress={progress} color={color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  meter: { flex: 1, gap: spacing.xs },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
