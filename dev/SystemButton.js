import { Pressable, StyleSheet, Text } from 'react-native';

/** A button of a SystemOverlay. `style` is 'cancel', 'destructive' or absent. */
export function SystemButton({ label, style, colors, onPress }) {
  const color = style === 'destructive' ? colors.destructive : colors.action;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={[styles.button, { borderTopColor: colors.separator }]}
    >
      <Text style={[styles.label, style === 'cancel' && styles.boldLabel, { color }]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 46, justifyContent: 'center', paddingHorizontal: 12, borderTopWidth: 1 },
  label: { fontSize: 16, textAlign: 'center' },
  boldLabel: { fontWeight: '600' },
});
