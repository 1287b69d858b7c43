import { z } from 'zod';
import { decimalSchema } from '../numbers';
import { ibgeCityCodeSchema, ufSchema } from '../places';
import { defineEntity } from '../sync';
import { modalityCodeSchema } from '../tenders';
import { createTextSchema } from '../text';
import { cnpjSchema } from './cnpj';

export const roleSchema = z.enum(['admin', 'member']);
export type Role = z.infer<typeof roleSchema>;

export const companySizeSchema = z.enum(
  ['MEI', 'ME', 'EPP', 'other'],
  'Escolha o porte',
);
export type CompanySize = z.infer<typeof companySizeSchema>;

const keywordsSchema = z
  .array(createTextSchema(80).min(1))
  .max(50, 'Use no máximo 50 palavras-chave');

const catalogCodesSchema = z
  .array(z.string().regex(/^\d{1,9}$/, 'Código inválido'))
  .max(50, 'Use no máximo 50 códigos');

export const companyProfileSchema = z.object({
  legalName: createTextSchema(200).min(1, 'Informe a razão social'),
  cnpj: cnpjSchema,
  size: companySizeSchema,
  uf: ufSchema,
  city: createTextSchema(100),
  ibgeCityCode: ibgeCityCodeSchema,
  keywords: keywordsSchema,
  catalogCodes: catalogCodesSchema,
  regionUfs: z.array(ufSchema).max(27),
  /** IBGE codes. */
  regionCities: z.array(ibgeCityCodeSchema).max(100),
  valueMin: decimalSchema.nullable(),
  valueMax: decimalSchema.nullable(),
  modalities: z.array(modalityCodeSchema).max(30),
});
export type CompanyProfile = z.infer<typeof companyProfileSchema>;

/** The profile's row has the company's id. It is created with the company. */
export const companyEntity = defineEntity({
  name: 'company',
  scopeKind: 'company',
  fieldsSchema: companyProfileSchema,
  label: 'Perfil da empresa',
  typedFields: ['legalName', 'cnpj'],
  fieldLabels: {
    legalName: 'razão social',
    cnpj: 'CNPJ',
    size: 'porte',
    uf: 'estado',
    city: 'município',
    ibgeCityCode: 'município',
    keywords: 'o que você vende',
    catalogCodes: 'códigos de catálogo',
    regionUfs: 'estados de interesse',
    regionCities: 'municípios de interesse',
    valueMin: 'valor mínimo',
    valueMax: 'valor máximo',
    modalities: 'modalidades',
  },
});

export const COMPANY_SIZE_NAMES: Record<CompanySize, string> = {
  MEI: 'Microempreendedor individual (MEI)',
  ME: 'Microempresa (ME)',
  EPP: 'Empresa de pequeno porte (EPP)',
  other: 'Outro porte',
};
