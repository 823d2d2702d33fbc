import { fireEvent, render, screen } from '@testing-library/react-native';

import { DatePicker } from '../../../src/services/DatePicker';

test('calls onChange with a Date for a native change event', () => {
  const onChange = jest.fn();
  const pickedDate = new Date('2027-01-05T07:30');
  render(
    <DatePicker
      label="Date"
      mode="date"
      value={new Date()}
      language="de"
      colorScheme="dark"
      onChange={onChange}
    />,
  );

  fireEvent(screen.getByLabelText('Date'), 'change', {
    nativeEvent: { timestamp: pickedDate.getTime(), utcOffset: 60 },
  });

  expect(onChange).toHaveBeenCalledWith(pickedDate);
});
