import { formatNumber } from '@tender-finder/domain/numbers';
import {
  type Product,
  productEntity,
  productInputSchema,
} from '@tender-finder/domain/products';
import type { ReactElement } from 'react';
import { FieldRow, FormMoneyField, FormTextField } from '../../ui';
import { useCompany } from '../companies';
import { RowFormScreen, useRowForm } from '../sync';

export function ProductForm({
  product,
}: {
  product: Product | undefined;
}): ReactElement {
  const { replica } = useCompany();
  const form = useRowForm({
    replica,
    entity: productEntity,
    initialRow: product,
    schema: productInputSchema,
    defaultValues: {
      name: product?.name ?? '',
      unit: product?.unit ?? '',
      unitCost: product ? formatNumber(product.unitCost, { minPlaces: 2 }) : '',
      brand: product?.brand ?? '',
      code: product?.code ?? '',
    },
    buildNewRow: (fields) => fields,
    rowNoun: 'produto',
    describeDeletion: ({ name }) => `“${name}” sai da lista de toda a equipe.`,
  });
  const { control, submit } = form;

  return (
    <RowFormScreen form={form}>
      <FormTextField
        control={control}
        name="name"
        label="Produto"
        placeholder="Ex.: Detergente neutro 500 ml"
        autoFocus={!product}
      />
      <FieldRow minFieldWidth={150}>
        <FormTextField
          control={control}
          name="unit"
          label="Unidade"
          placeholder="Ex.: caixa com 12"
          autoCorrect={false}
        />
        <FormMoneyField control={control} name="unitCost" label="Custo" />
      </FieldRow>
      <FieldRow minFieldWidth={150}>
        <FormTextField
          control={control}
          name="brand"
          label="Marca (opcional)"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="code"
          label="Código (opcional)"
          autoCorrect={false}
          onSubmitEditing={submit}
        />
      </FieldRow>
    </RowFormScreen>
  );
}
