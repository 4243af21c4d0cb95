import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { Column } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  /** Shares the width of a Row with its siblings. */
  isFlexible?: boolean;
}

/** The label above a form control, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  isFlexible,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const message = error || hint;
  return (
    <Column isFlexible={isFlexible} style={fieldStyles.field}>
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      {children}
      {message ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'textMuted'}
        >
          {message}
        </Text>
      ) : null}
    </Column>
  );
}

export const fieldStyles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
});
