import { StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import { SystemButton } from './SystemButton';
import { SystemOverlay, useSystemColors } from './SystemOverlay';

export function AlertOverlay({ services }) {
  const alert = useStore(services.dialogs.store, (state) => state.alert);
  const colors = useSystemColors(services.device);
  if (!alert) return null;

  return (
    <SystemOverlay role="alertdialog" colors={colors}>
      <View style={styles.texts}>
        <Text style={[styles.title, { color: colors.text }]}>{alert.title}</Text>
        {alert.message && (
          <Text style={[styles.message, { color: colors.text }]}>{alert.message}</Text>
        )}
      </View>
      {alert.buttons.map(({ id, label, style }) => (
        <SystemButton
          key={id}
          label={label}
          style={style}
          colors={colors}
          onPress={() => alert.pressButton(id)}
        />
      ))}
    </SystemOverlay>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 6, padding: 18 },
  title: { fontSize: 17, fontWeight: '600', textAlign: 'center' },
  message: { fontSize: 13, lineHeight: 18, textAlign: 'center' },
});
