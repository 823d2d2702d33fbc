import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { spacing } from '../../styles/layout';

/** Arrows around `children`. `previous` and `next` are `{ label, isDisabled, onPress }`. */
export function PageSwitcher({ previous, next, children }) {
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        variant="plain"
        color="accentText"
        isRepeatable
        {...previous}
      />
      <View style={styles.title}>{children}</View>
      <IconButton
        icon="chevron-forward"
        variant="plain"
        color="accentText"
        isRepeatable
        {...next}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', margin: -spacing.sm },
  title: { flex: 1, alignItems: 'center' },
});
