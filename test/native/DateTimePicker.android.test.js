import { render, screen } from '@testing-library/react-native';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import DateTimePicker from '../../src/native/DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const CURRENT_DATE = new Date('2027-01-08T10:00:00Z');
const PICKED_DATE = new Date('2027-01-02T10:00:00Z');
const PICKED_TIME = new Date('2027-01-02T15:30:00Z');
const props = {
  value: CURRENT_DATE,
  maximumDate: CURRENT_DATE,
  onChange: jest.fn(),
  onClose: jest.fn(),
  onError: jest.fn(),
};
const getOpenDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => {
  render(<DateTimePicker {...props} />);
});

test('the date dialog opens first', () => {
  expect(getOpenDialog()).toMatchObject({
    mode: 'date',
    value: CURRENT_DATE,
    maximumDate: CURRENT_DATE,
  });
});

test('a re-render does not open it again', () => {
  screen.rerender(<DateTimePicker {...props} value={PICKED_DATE} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test.each([
  ['onDismiss', 'onClose'],
  ['onError', 'onError'],
])('%s of the date dialog calls %s', (eventName, propName) => {
  getOpenDialog()[eventName]();

  expect(props[propName]).toHaveBeenCalledTimes(1);
});

describe('after a date is picked', () => {
  beforeEach(() => {
    getOpenDialog().onValueChange({}, PICKED_DATE);
  });

  test('the time dialog opens on that date', () => {
    expect(getOpenDialog()).toMatchObject({ mode: 'time', value: PICKED_DATE });
  });

  test('picking the time reports one change', () => {
    getOpenDialog().onValueChange({}, PICKED_TIME);

    expect(props.onChange.mock.calls).toEqual([[PICKED_TIME]]);
  });

  test.each(['onValueChange', 'onDismiss'])(
    '%s of the time dialog closes the picker',
    eventName => {
      getOpenDialog()[eventName]({}, PICKED_TIME);

      expect(props.onClose).toHaveBeenCalledTimes(1);
    },
  );

  test('dismissing the time dialog reports no change', () => {
    getOpenDialog().onDismiss();

    expect(props.onChange).not.toHaveBeenCalled();
  });
});
