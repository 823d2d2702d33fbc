import { Image, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import { SystemButton } from './SystemButton';
import { SystemOverlay, useSystemColors } from './SystemOverlay';

/** Shows the image and text that the iOS share sheet would receive. */
export function ShareOverlay({ services }) {
  const share = useStore(services.imageSharing.store, (state) => state.share);
  const colors = useSystemColors(services.device);
  if (!share) return null;

  return (
    <SystemOverlay role="dialog" colors={colors}>
      <Image
        resizeMode="contain"
        aria-label="Shared image"
        source={{ uri: share.imageUri }}
        style={styles.image}
      />
      <View style={styles.texts}>
        <Text style={[styles.fileName, { color: colors.text }]}>{share.fileName}</Text>
        <Text style={{ color: colors.text }}>{share.message}</Text>
      </View>
      <SystemButton
        label="Close share sheet"
        style="cancel"
        colors={colors}
        onPress={share.closeSheet}
      />
    </SystemOverlay>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 1 },
  texts: { gap: 6, padding: 16 },
  fileName: { fontWeight: '600' },
});
