import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { ChoiceRow } from './ChoiceRow';
import { IconDisc } from './IconDisc';
import { useTheme } from '../../context/ThemeContext';

/** A large ChoiceRow on a card of its own, outlined while it is selected. */
export function ChoiceCard({ icon, tone, isSelected, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <Card style={[styles.card, { borderColor: isSelected ? colors.accent : colors.card }]}>
      <ChoiceRow
        leading={<IconDisc icon={icon} tone={tone} size={56} />}
        isSelected={isSelected}
        style={styles.row}
        {...rowProps}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The padding is on the row, so that the whole card responds to a tap.
  card: { borderWidth: 2, paddingHorizontal: 0, paddingVertical: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 14 },
});
