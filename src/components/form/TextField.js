import { useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput } from 'react-native';
import { MIN_HEIGHTS } from '../../constants/layout';
import { TEXT_STYLES } from '../../constants/typography';
import { countCharacters, normalizeText } from '../../domain/text';
import { createStyleHook, useColors } from '../../hooks/useTheme';
import AppText from '../base/AppText';
import Field from './Field';
import InputFrame from './InputFrame';

/**
 * The text input for field `name` of a react-hook-form `form`. The return key moves to
 * `nextName` if given. `maxCharacters` shows a counter; the schema enforces the limit,
 * so pasted text is never silently truncated.
 */
export default function TextField({
  form,
  name,
  nextName,
  label,
  isOptional,
  hint,
  unit,
  maxCharacters,
  InputComponent = TextInput,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const { field, fieldState } = useController({ control: form.control, name });
  const error = fieldState.error?.message;

  const hasCounter = maxCharacters !== undefined && field.value !== '';
  const suffix = hasCounter
    ? `${countCharacters(normalizeText(field.value))}/${maxCharacters}`
    : unit;
  const returnKeyProps = nextName
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
      }
    : { returnKeyType: 'done', submitBehavior: 'blurAndSubmit' };

  return (
    <Field
      label={label}
      labelSuffix={isOptional && 'Optional'}
      error={error}
      hint={hint}
      style={style}
    >
      <InputFrame isFocused={isFocused} hasError={fieldState.invalid}>
        <InputComponent
          ref={field.ref}
          aria-label={label}
          accessibilityHint={error ?? hint}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.primary}
          selectionColor={colors.accent}
          style={styles.input}
          {...returnKeyProps}
          {...inputProps}
        />
        {suffix && (
          <AppText
            variant="caption"
            color="textSecondary"
            style={styles.suffix}
          >
            {suffix}
          </AppText>
        )}
      </InputFrame>
    </Field>
  );
}

const useStyles = createStyleHook(colors => ({
  input: {
    ...TEXT_STYLES.input,
    flex: 1,
    minHeight: MIN_HEIGHTS.control,
    padding: 14,
    color: colors.text,
  },
  suffix: { marginRight: 14 },
}));
