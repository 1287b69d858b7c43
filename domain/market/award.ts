import { z } from 'zod';
import { decimalSchema } from '../numbers';
import { calendarDateSchema } from '../time';
import { marketSourceSchema } from './coverage';

/** A company's CNPJ, or an opaque key for a person or a foreign supplier. */
export const supplierIdSchema = z.string().regex(/^[0-9A-Za-z]{14,20}$/);

export const supplierSchema = z.object({
  id: supplierIdSchema,
  name: z.string(),
  /** Ready to show: a formatted CNPJ or a masked CPF. */
  taxId: z.string().nullable(),
});
export type Supplier = z.infer<typeof supplierSchema>;

/** One item of one purchase, won by one supplier. */
export const awardSchema = z.object({
  id: z.int(),
  itemNumber: z.int(),
  description: z.string(),
  catalogCode: z.string().nullable(),
  /** Empty when the source omits it. */
  unit: z.string(),
  quantity: decimalSchema,
  unitValue: decimalSchema,
  awardedOn: calendarDateSchema,
  supplier: supplierSchema,
  buyerName: z.string(),
  /** Null for a purchase seen only on Compras.gov.br, like `controlNumber`. */
  buyerCnpj: z.string().nullable(),
  controlNumber: z.string().nullable(),
  uf: z.string(),
  sources: z.array(marketSourceSchema),
  /** The purchase's public page. */
  sourceUrl: z.string(),
});
export type Award = z.infer<typeof awardSchema>;
