import { StyleSheet, View } from 'react-native';

import { AccentGradient } from './AccentGradient';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTheme } from '../../context/ThemeContext';
import { MIN_TOUCH_SIZE, shapes, spacing } from '../../styles/layout';

/** A single choice among `options`, each `{ value, label }`. `label` names the whole control. */
export function SegmentedControl({ label, options, value, onChange }) {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            isRepeatable
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {isSelected && <AccentGradient style={styles.selection} />}
            <Text
              variant="secondary"
              color={isSelected ? 'onAccent' : 'secondaryText'}
              isBold
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { ...shapes.control, borderRadius: 15, flexDirection: 'row' },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  selection: { ...shapes.control, position: 'absolute', inset: spacing.xs },
});
