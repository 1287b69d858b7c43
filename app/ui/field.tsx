import type { ReactElement, ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './text';
import { createStyles, RADIUS } from './theme';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap={6}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export const useControlStyles = createStyles((colors) => ({
  control: {
    minHeight: 48,
    paddingLeft: 14,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
