import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

/** Opens the date dialog on mount, then the time dialog: Android has no combined mode. */
export default function DateTimePicker({
  value,
  maximumDate,
  onChange,
  onClose,
  onError,
}) {
  const openDialogs = useEffectEvent(() => {
    const openTimeDialog = (_dateEvent, date) =>
      DateTimePickerAndroid.open({
        mode: 'time',
        value: date,
        onValueChange: (_timeEvent, dateAndTime) => {
          onChange(dateAndTime);
          onClose();
        },
        onDismiss: onClose,
        onError,
      });

    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      maximumDate,
      onValueChange: openTimeDialog,
      onDismiss: onClose,
      onError,
    });
  });

  useEffect(() => {
    openDialogs();
  }, []);

  return null;
}
