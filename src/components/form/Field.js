import { StyleSheet, View } from 'react-native';
import AppText from '../base/AppText';
import ErrorMessage from '../base/ErrorMessage';

/** A label, a control, and below it the `error` or else the `hint`. */
export default function Field({
  label,
  labelSuffix,
  error,
  hint,
  style,
  children,
}) {
  return (
    <View style={[styles.field, style]}>
      <AppText variant="label">
        {label}
        {labelSuffix && (
          <AppText
            variant="caption"
            color="textSecondary"
          >{` ${labelSuffix}`}</AppText>
        )}
      </AppText>
      {children}
      <ErrorMessage message={error} />
      {!error && hint && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
