import NativeDateTimePicker from '@react-native-community/datetimepicker';

/** An inline calendar that reports every change while it is mounted. */
export default function DateTimePicker({
  value,
  maximumDate,
  accentColor,
  onChange,
}) {
  return (
    <NativeDateTimePicker
      mode="datetime"
      display="inline"
      value={value}
      maximumDate={maximumDate}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}
