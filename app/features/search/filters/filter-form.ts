import {
  formatDecimalInput,
  valueRangeInputSchema,
} from '@tender-finder/domain/numbers';
import { ufSchema } from '@tender-finder/domain/places';
import { createOptionalInputSchema } from '@tender-finder/domain/text';
import { dateInputSchema, formatDate } from '@tender-finder/domain/time';
import { z } from 'zod';
import type { SchemaForm } from '../../../ui';
import type { SearchState } from '../search-state';

const optionalDateSchema = createOptionalInputSchema(dateInputSchema);

export const filterFormSchema = valueRangeInputSchema
  .safeExtend({
    uf: z.array(ufSchema),
    city: z.array(z.string()).max(100, 'Escolha no máximo 100 municípios'),
    modality: z.array(z.int()),
    includeUnknownValue: z.boolean(),
    closesFrom: optionalDateSchema,
    closesTo: optionalDateSchema,
    exclusiveOnly: z.boolean(),
    kind: z.enum(['any', 'goods', 'services']),
    buyerCnpj: z.string(),
  })
  .refine(
    ({ closesFrom, closesTo }) =>
      !closesFrom || !closesTo || closesFrom <= closesTo,
    {
      path: ['closesTo'],
      message: 'A data final não pode vir antes da inicial',
    },
  )
  .transform((values): SearchState => ({
    ...values,
    valueMin: values.valueMin ?? undefined,
    valueMax: values.valueMax ?? undefined,
    closesFrom: values.closesFrom ?? undefined,
    closesTo: values.closesTo ?? undefined,
    kind: values.kind === 'any' ? undefined : values.kind,
  }));

export type FilterInput = z.input<typeof filterFormSchema>;
export type FilterForm = SchemaForm<FilterInput, SearchState>;

export function buildFilterInput(state: SearchState): FilterInput {
  return {
    uf: state.uf ?? [],
    city: state.city ?? [],
    modality: state.modality ?? [],
    valueMin: formatDecimalInput(state.valueMin),
    valueMax: formatDecimalInput(state.valueMax),
    includeUnknownValue: state.includeUnknownValue ?? false,
    closesFrom: state.closesFrom ? formatDate(state.closesFrom) : '',
    closesTo: state.closesTo ? formatDate(state.closesTo) : '',
    exclusiveOnly: state.exclusiveOnly ?? false,
    kind: state.kind ?? 'any',
    buyerCnpj: state.buyerCnpj ?? '',
  };
}
