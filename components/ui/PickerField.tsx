import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { Field, fieldStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  value: string | null;
  placeholder: string;
  icon?: IconName;
  /** A picture shown instead of icon. */
  leading?: ReactNode;
  onPress(): void;
}

/** A form field that shows a selection and opens a picker. */
export function PickerField({
  value,
  placeholder,
  icon,
  leading,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${value ?? placeholder}`}
        style={[fieldStyles.box, styles.box, Boolean(fieldProps.error) && fieldStyles.invalid]}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        {leading ?? (icon && <Icon name={icon} size={20} color="primary" />)}
        <Text
          isFlexible
          variant={value === null ? 'body' : 'bodyStrong'}
          color={value === null ? 'textMuted' : 'text'}
        >
          {value ?? placeholder}
        </Text>
        <Icon name="chevron-down" color="textMuted" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingVertical: spacing.sm },
});
