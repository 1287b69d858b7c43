import { formatUnitPrice } from '@tender-finder/domain/numbers';
import { formatUnit, type TenderItem } from '@tender-finder/domain/tenders';
import type { ReactElement } from 'react';
import { Card, FieldRow, FormMoneyField, FormTextField } from '../../ui';
import type { CalculatorForm } from './calculator-form';

interface CostFieldsProps {
  form: CalculatorForm;
  item: TenderItem | undefined;
}

export function CostFields({
  form: { control },
  item,
}: CostFieldsProps): ReactElement {
  const estimate = item?.estUnitValue;
  return (
    <Card style={{ gap: 12 }}>
      <FieldRow minFieldWidth={130}>
        <FormMoneyField
          control={control}
          name="unitCost"
          label="Custo unitário"
          hint={
            estimate ? `No edital: ${formatUnitPrice(estimate)}` : undefined
          }
        />
        <FormTextField
          control={control}
          name="quantity"
          label="Quantidade"
          hint={item && formatUnit(item.unit)}
          inputMode="decimal"
        />
      </FieldRow>
      <FormMoneyField
        control={control}
        name="freight"
        label="Frete total"
        placeholder="0,00"
      />
    </Card>
  );
}
