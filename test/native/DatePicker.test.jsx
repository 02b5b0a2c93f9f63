import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import DatePicker from '../../native/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn());

const getPickerProps = () => DateTimePicker.mock.lastCall[0];

test('passes the value as local midnight', () => {
  render(<DatePicker value="2027-01-10" />);

  expect(getPickerProps().value).toEqual(new Date(2027, 0, 10));
});

test('reports a time just after midnight as that local date', () => {
  const onChange = jest.fn();
  render(<DatePicker value="2027-01-10" onChange={onChange} />);

  getPickerProps().onValueChange({}, new Date(2027, 0, 9, 0, 30));

  expect(onChange).toHaveBeenCalledWith('2027-01-09');
});

test('keeps the identity of its callbacks across renders', () => {
  const { rerender } = render(
    <DatePicker value="2027-01-10" onDismiss={jest.fn()} />,
  );
  const { onDismiss } = getPickerProps();

  rerender(<DatePicker value="2027-01-10" onDismiss={jest.fn()} />);

  expect(getPickerProps().onDismiss).toBe(onDismiss);
});
