import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

const FIRST_CATALOG_CODE = 900001;

const productRowSchema = z.object({
  sector: z.string(),
  description: z.string(),
  unit: z.string(),
  /** In reais, per `unit`. */
  typicalPrice: z.coerce.number(),
});

const sectorRowSchema = z.object({
  name: z.string(),
  kind: z.enum(['goods', 'services', 'works']),
  /** The sector's relative share of tenders. */
  weight: z.coerce.number(),
  department: z.string(),
  /** The ways in which buyers name the sector in a tender's object. */
  subjects: z.string().transform((subjects) => subjects.split('|')),
});

function readCsvFile<Row>(fileName: string, rowSchema: z.ZodType<Row>): Row[] {
  const content = readFileSync(new URL(fileName, import.meta.url));
  return rowSchema
    .array()
    .parse(parse(content, { columns: true, delimiter: ';' }));
}

/** The catalogue codes are invented. */
export const SAMPLE_PRODUCTS = readCsvFile(
  'products.csv',
  productRowSchema,
).map((row, index) => ({
  ...row,
  catalogCode: String(FIRST_CATALOG_CODE + index),
}));
export type SampleProduct = (typeof SAMPLE_PRODUCTS)[number];

export const SAMPLE_SECTORS = readCsvFile('sectors.csv', sectorRowSchema).map(
  (row) => ({
    ...row,
    products: SAMPLE_PRODUCTS.filter((product) => product.sector === row.name),
  }),
);
export type SampleSector = (typeof SAMPLE_SECTORS)[number];
