import { TextInput } from 'react-native';

/** Selects the timestamp that a test enters as text. */
export default function FakeDateTimePicker({ onChange }) {
  return (
    <TextInput
      aria-label="Date and time"
      onChangeText={text => onChange(new Date(text))}
    />
  );
}
