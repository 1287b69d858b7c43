import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { Field, type FieldProps, useControlStyles } from './field';
import { FONT_FAMILY } from './font';
import { useColors } from './theme';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style'> {
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const controlStyles = useControlStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
    >
      <View
        style={[
          controlStyles.control,
          isFocused && controlStyles.focused,
          Boolean(error) && controlStyles.invalid,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            { color: colors.text },
            inputProps.multiline && styles.multiline,
          ]}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // Below 16 px, Safari on iOS zooms in on focus.
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 12,
    paddingRight: 12,
    fontFamily: FONT_FAMILY,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
