import { StyleSheet } from 'react-native';

import { ListRow } from './ListRow';
import { useServices } from '../../context/RuntimeContext';
import { useTheme } from '../../context/ThemeContext';

/** A ListRow with the system switch, which takes `title` as its label. */
export function SwitchRow({ title, isOn, isDisabled, onChange, ...rowProps }) {
  const { colors } = useTheme();
  const { Switch } = useServices();
  return (
    <ListRow
      title={title}
      accessory={
        <Switch
          // The iOS switch ignores aria-label.
          accessibilityLabel={title}
          value={isOn}
          disabled={isDisabled}
          trackColor={{ true: colors.accent }}
          onValueChange={onChange}
          style={styles.switch}
        />
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  // The iOS switch aligns itself to the top of a row by default.
  switch: { alignSelf: 'center' },
});
