import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const MAX_PHONE_WIDTH = 500;

// The iOS build embeds Nunito through the expo-font config plugin.
const FONTS = {
  ...Ionicons.font,
  'Nunito-SemiBold': require('../assets/fonts/Nunito-SemiBold.ttf'),
  'Nunito-ExtraBold': require('../assets/fonts/Nunito-ExtraBold.ttf'),
  'Nunito-Black': require('../assets/fonts/Nunito-Black.ttf'),
};

/** Loads the fonts, and keeps `children` at phone size in a wide window. */
export function PhoneFrame({ children }) {
  const isWide = useWindowDimensions().width > MAX_PHONE_WIDTH;
  const [areFontsLoaded] = useFonts(FONTS);
  return (
    <View style={styles.page}>
      <View style={[styles.screen, isWide && styles.phone]}>{areFontsLoaded && children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#E9E4DE' },
  screen: { flex: 1, width: '100%', overflow: 'hidden' },
  phone: { width: 393, maxHeight: 852, borderRadius: 24, boxShadow: '0 12px 48px #33261C33' },
});
