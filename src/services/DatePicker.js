import DateTimePicker from '@react-native-community/datetimepicker';
import { getLocales } from 'expo-localization';

/** The inline system picker. `mode` is 'date' or 'time', and `onChange` receives a Date. */
export function DatePicker({ label, mode, language, colorScheme, onChange, ...pickerProps }) {
  const [{ regionCode }] = getLocales();
  const isDateMode = mode === 'date';
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display={isDateMode ? 'inline' : 'spinner'}
      // The region selects the first weekday. In time mode, a locale would override the device's
      // 12 or 24 hour setting.
      locale={isDateMode ? [language, regionCode].filter(Boolean).join('_') : undefined}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(date)}
      {...pickerProps}
    />
  );
}
