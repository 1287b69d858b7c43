import { zodResolver } from '@hookform/resolvers/zod';
import {
  type CalculatorInput,
  calculatorInputSchema,
  type PricingRates,
} from '@tender-finder/domain/calculator';
import { type Decimal, formatNumber } from '@tender-finder/domain/numbers';
import { useEffect } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import type { z } from 'zod';

export type CalculatorForm = UseFormReturn<
  z.input<typeof calculatorInputSchema>,
  unknown,
  CalculatorInput
>;

/** Zero is left blank, so that the user has nothing to erase before typing. */
export function formatFieldValue(value: Decimal): string {
  const text = formatNumber(value, { maxPlaces: 10 });
  return text === '0' ? '' : text;
}

/** `input` follows every keystroke, and is undefined while a field is missing or invalid. */
export function useCalculatorForm(
  rates: PricingRates,
  itemQuantity: Decimal | undefined,
): { form: CalculatorForm; input: CalculatorInput | undefined } {
  const form: CalculatorForm = useForm({
    resolver: zodResolver(calculatorInputSchema),
    mode: 'onChange',
    defaultValues: {
      unitCost: '',
      quantity: '',
      freight: '',
      taxPct: formatFieldValue(rates.taxPct),
      overheadPct: formatFieldValue(rates.overheadPct),
      marginPct: formatFieldValue(rates.marginPct),
    },
  });
  const { control, setValue } = form;
  useEffect(() => {
    if (itemQuantity)
      setValue('quantity', formatFieldValue(itemQuantity), {
        shouldValidate: true,
      });
  }, [itemQuantity, setValue]);

  return {
    form,
    input: calculatorInputSchema.safeParse(useWatch({ control })).data,
  };
}
