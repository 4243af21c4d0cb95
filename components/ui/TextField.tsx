import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type TextInputProps } from 'react-native';

import { Field, fieldStyles, type FieldProps } from './Field';
import { Text } from './Text';
import { TextInput } from './TextInput';

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** A unit symbol shown after the text. */
  suffix?: string;
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  isFlexible,
  suffix,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} error={error} hint={hint} isFlexible={isFlexible}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix !== undefined && (
          <Text variant="label" color="textMuted">
            {suffix}
          </Text>
        )}
        {trailing}
      </View>
    </Field>
  );
}
