import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { useFormatters, useLanguage } from '../../context/LocaleContext';
import { useServices } from '../../context/RuntimeContext';
import { useTheme } from '../../context/ThemeContext';
import { getDayIndex, getMinuteOfDay } from '../../domain/days';
import { spacing } from '../../styles/layout';

/**
 * A ListRow that shows the Date `value` and expands into the system picker.
 * `mode` is 'date' or 'time', and `onChange` receives a Date.
 */
export function DateTimeRow({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  isInitiallyExpanded = false,
  onChange,
  ...rowProps
}) {
  const { colors, colorScheme } = useTheme();
  const language = useLanguage();
  const { formatDay, formatTime } = useFormatters();
  const { DatePicker } = useServices();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);

  function togglePicker() {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  return (
    <View>
      <ListRow
        title={title}
        value={mode === 'date' ? formatDay(getDayIndex(value)) : formatTime(getMinuteOfDay(value))}
        accessory={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="secondaryText" />
        }
        hasChevron={false}
        aria-expanded={isExpanded}
        isRepeatable
        onPress={togglePicker}
        {...rowProps}
      />
      {isExpanded && (
        <View style={styles.picker}>
          <DatePicker
            label={title}
            mode={mode}
            value={value}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            language={language}
            colorScheme={colorScheme}
            accentColor={colors.accentText}
            onChange={onChange}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The iOS calendar is wider than a card's content on a small phone.
  picker: { alignItems: 'center', marginHorizontal: -spacing.lg, paddingBottom: spacing.md },
});
