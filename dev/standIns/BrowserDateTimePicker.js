import { formatDate } from '../../src/utils/formatDates';

const INPUT_PATTERN = 'YYYY-MM-DDTHH:mm';
const INPUT_STYLE = {
  padding: 12,
  border: '1px solid gray',
  borderRadius: 12,
  font: '17px Outfit-Medium',
};

export default function BrowserDateTimePicker({
  value,
  maximumDate,
  onChange,
}) {
  return (
    <input
      type="datetime-local"
      aria-label="Date and time"
      defaultValue={formatDate(value, INPUT_PATTERN)}
      max={formatDate(maximumDate, INPUT_PATTERN)}
      onChange={({ target }) =>
        target.value && onChange(new Date(target.value))
      }
      style={INPUT_STYLE}
    />
  );
}
