import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, type FormTextFieldProps } from './form';
import { Text } from './text';

export function CurrencyPrefix(): ReactElement {
  return (
    <Text color="muted" style={{ flexShrink: 0 }}>
      R$
    </Text>
  );
}

/** Pair it with `decimalInputSchema`. */
export function FormMoneyField<Input extends FieldValues, Output>(
  props: FormTextFieldProps<Input, Output>,
): ReactElement {
  return (
    <FormTextField
      inputMode="decimal"
      leading={<CurrencyPrefix />}
      {...props}
    />
  );
}
