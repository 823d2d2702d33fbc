import { Pressable, StyleSheet, View } from 'react-native';

const OFF_TRACK_COLOR = '#78788052';

/** The iOS switch's size and look. react-native-web draws Android's. */
export function BrowserSwitch({
  accessibilityLabel,
  value,
  trackColor,
  onValueChange,
  style,
  ...props
}) {
  return (
    <Pressable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      style={[styles.track, { backgroundColor: value ? trackColor.true : OFF_TRACK_COLOR }, style]}
      {...props}
    >
      <View style={[styles.thumb, value && styles.thumbOn]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  track: { width: 51, height: 31, padding: 2, borderRadius: 16, transitionDuration: '150ms' },
  thumb: {
    width: 27,
    height: 27,
    borderRadius: 14,
    backgroundColor: '#FFFFFF',
    boxShadow: '0 2px 4px #00000033',
    transitionDuration: '150ms',
  },
  thumbOn: { transform: [{ translateX: 20 }] },
});
