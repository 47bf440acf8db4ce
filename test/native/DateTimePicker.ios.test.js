import { render } from '@testing-library/react-native';
import NativeDateTimePicker from '@react-native-community/datetimepicker';
import DateTimePicker from '../../src/native/DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const value = new Date('2027-01-02T10:00:00Z');
const maximumDate = new Date('2027-01-08T10:00:00Z');
const onChange = jest.fn();
const getNativeProps = () => NativeDateTimePicker.mock.lastCall[0];

beforeEach(() => {
  render(
    <DateTimePicker
      value={value}
      maximumDate={maximumDate}
      onChange={onChange}
    />,
  );
});

test('the picker uses datetime mode up to maximumDate', () => {
  expect(getNativeProps()).toMatchObject({
    mode: 'datetime',
    value,
    maximumDate,
  });
});

test('onValueChange is reported as onChange', () => {
  getNativeProps().onValueChange({}, maximumDate);

  expect(onChange).toHaveBeenCalledWith(maximumDate);
});
