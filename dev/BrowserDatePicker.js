import moment from 'moment';

import { darkColors, lightColors } from '../src/styles/colors';
import { FONT_FAMILIES } from '../src/styles/typography';

const INPUT_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

function formatInputValue(date, mode) {
  return date && moment(date).locale('en').format(INPUT_FORMATS[mode]);
}

/** Takes the props of the DatePicker service. Like iOS, it reports only values within the limits. */
export function BrowserDatePicker({
  label,
  mode,
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  onChange,
}) {
  const colors = colorScheme === 'dark' ? darkColors : lightColors;

  function handleChange({ target }) {
    if (!target.validity.valid) return;
    const date = mode === 'date' ? target.value : formatInputValue(value, 'date');
    const time = mode === 'time' ? target.value : formatInputValue(value, 'time');
    onChange(new Date(`${date}T${time}`));
  }

  function restoreAcceptedValue({ target }) {
    target.value = formatInputValue(value, mode);
  }

  return (
    <input
      aria-label={label}
      data-testid={`${mode}-picker`}
      type={mode}
      required
      defaultValue={formatInputValue(value, mode)}
      min={mode === 'date' ? formatInputValue(minimumDate, mode) : undefined}
      max={mode === 'date' ? formatInputValue(maximumDate, mode) : undefined}
      onChange={handleChange}
      onBlur={restoreAcceptedValue}
      style={{
        colorScheme,
        color: colors.text,
        background: colors.accentTint,
        font: `20px ${FONT_FAMILIES[800]}`,
        padding: '12px 20px',
        border: 'none',
        borderRadius: 12,
      }}
    />
  );
}
