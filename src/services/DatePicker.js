import DateTimePicker from '@react-native-community/datetimepicker';

/** The inline system picker. `mode` is 'date' or 'time', and `onChange` receives a Date. */
export function DatePicker({ label, mode, language, colorScheme, onChange, ...pickerProps }) {
  const isDateMode = mode === 'date';
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display={isDateMode ? 'inline' : 'spinner'}
      // In time mode, a locale would override the device's 12 or 24 hour setting.
      locale={isDateMode ? language : undefined}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(date)}
      {...pickerProps}
    />
  );
}
