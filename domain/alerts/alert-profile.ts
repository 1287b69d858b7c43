import { z } from 'zod';
import { companyProfileSchema } from '../companies';
import { defineEntity, type Fields, type Row } from '../sync';
import { createTextSchema } from '../text';

export const MAX_PROFILE_NAME_LENGTH = 60;

const { shape } = companyProfileSchema;

/** An empty list of regions or modalities, or a null bound, accepts all. */
export const alertCriteriaSchema = z.object({
  keywords: shape.keywords,
  catalogCodes: shape.catalogCodes,
  excludedWords: z
    .array(createTextSchema(80).min(1))
    .max(20, 'Use no máximo 20 palavras'),
  ufs: shape.regionUfs,
  /** IBGE codes. They add to `ufs`. */
  cities: shape.regionCities,
  valueMin: shape.valueMin,
  valueMax: shape.valueMax,
  modalities: shape.modalities,
});
export type AlertCriteria = z.infer<typeof alertCriteriaSchema>;

export const alertProfileEntity = defineEntity({
  name: 'alertProfile',
  scopeKind: 'company',
  fieldsSchema: alertCriteriaSchema.extend({
    name: createTextSchema(MAX_PROFILE_NAME_LENGTH).min(1),
    active: z.boolean(),
  }),
  label: 'Alerta',
  fieldLabels: {
    name: 'nome',
    keywords: 'palavras-chave',
    catalogCodes: 'códigos de catálogo',
    excludedWords: 'palavras excluídas',
    ufs: 'estados',
    cities: 'municípios',
    valueMin: 'valor mínimo',
    valueMax: 'valor máximo',
    modalities: 'modalidades',
    active: 'ligado',
  },
  typedFields: ['name'],
});

export type AlertProfile = Row<typeof alertProfileEntity>;
export type AlertProfileFields = Fields<typeof alertProfileEntity>;

/** A profile needs at least one keyword or catalogue code. */
export function hasProducts({
  keywords,
  catalogCodes,
}: Pick<AlertCriteria, 'keywords' | 'catalogCodes'>): boolean {
  return keywords.length + catalogCodes.length > 0;
}
