import { z } from 'zod';
import { decimalInputSchema } from '../numbers';
import { defineEntity, type Fields, type Row } from '../sync';
import { createOptionalInputSchema, createTextSchema } from '../text';

export const MAX_PRODUCT_COUNT = 5000;
export const COST_DECIMAL_PLACES = 4;

const nameSchema = createTextSchema(1000).min(1, 'Falta o nome do produto');
const unitSchema = createTextSchema(60);
const brandSchema = createTextSchema(100);
const codeSchema = createTextSchema(60);
const unitCostSchema = z
  .string()
  .regex(/^\d{1,10}(\.\d+)?$/, 'Use um custo abaixo de R$ 10 bilhões')
  .regex(/^\d+(\.\d{1,4})?$/, 'Use no máximo 4 casas decimais');

export const productFieldsSchema = z.object({
  name: nameSchema,
  /** Empty when an imported file gave none. */
  unit: unitSchema,
  unitCost: unitCostSchema,
  brand: brandSchema.nullable(),
  /** The company's own stock code. */
  code: codeSchema.nullable(),
});

export const productEntity = defineEntity({
  name: 'product',
  scopeKind: 'company',
  fieldsSchema: productFieldsSchema,
  label: 'Produto',
  fieldLabels: {
    name: 'nome',
    unit: 'unidade',
    unitCost: 'custo',
    brand: 'marca',
    code: 'código',
  },
  typedFields: ['name', 'unit', 'unitCost', 'brand', 'code'],
});

export type Product = Row<typeof productEntity>;
export type ProductFields = Fields<typeof productEntity>;

/** The product's form. */
export const productInputSchema = z.object({
  name: nameSchema,
  unit: unitSchema.min(1, 'Digite a unidade, como UN, CX ou KG'),
  unitCost: decimalInputSchema.pipe(unitCostSchema),
  brand: createOptionalInputSchema(brandSchema),
  code: createOptionalInputSchema(codeSchema),
});
