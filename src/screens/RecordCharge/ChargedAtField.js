import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import AppText from '../../components/base/AppText';
import Icon from '../../components/base/Icon';
import Touchable from '../../components/controls/Touchable';
import Field from '../../components/form/Field';
import InputFrame from '../../components/form/InputFrame';
import { SPACING } from '../../constants/layout';
import { useServices } from '../../hooks/useServices';
import { useColors } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { formatDateTime } from '../../utils/formatDates';

export default function ChargedAtField({ form }) {
  const colors = useColors();
  const { DateTimePicker, getCurrentTime } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field, fieldState } = useController({
    control: form.control,
    name: 'chargedAt',
  });
  const formattedValue = formatDateTime(field.value, useToday());

  function togglePicker() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  function handlePickerError() {
    setIsPickerOpen(false);
    form.setError('chargedAt', {
      message: 'Could not open the date picker. Try again.',
    });
  }

  return (
    <Field label="Charged at" error={fieldState.error?.message}>
      <Touchable
        label={`Charged at, ${formattedValue}`}
        aria-expanded={isPickerOpen}
        onPress={togglePicker}
      >
        <InputFrame
          isFocused={isPickerOpen}
          hasError={fieldState.invalid}
          style={styles.frame}
        >
          <Icon name="calendar-clock-outline" color="accentText" />
          <AppText variant="input" style={styles.value}>
            {formattedValue}
          </AppText>
          <Icon name={isPickerOpen ? 'chevron-up' : 'chevron-down'} />
        </InputFrame>
      </Touchable>
      {isPickerOpen && (
        <DateTimePicker
          value={new Date(field.value)}
          maximumDate={new Date(getCurrentTime())}
          accentColor={colors.accentText}
          onChange={date => field.onChange(date.toISOString())}
          onClose={() => setIsPickerOpen(false)}
          onError={handlePickerError}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  value: { flex: 1 },
});
