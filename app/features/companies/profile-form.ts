import {
  type CompanyProfile,
  companyProfileSchema,
  formatCnpj,
} from '@tender-finder/domain/companies';
import {
  formatDecimalInput,
  valueRangeInputSchema,
} from '@tender-finder/domain/numbers';
import type { z } from 'zod';
import { type SchemaForm, useSchemaForm } from '../../ui';

const profileFormSchema = valueRangeInputSchema.safeExtend(
  companyProfileSchema.omit({ valueMin: true, valueMax: true }).shape,
);

export type ProfileFormValues = z.input<typeof profileFormSchema>;
export type ProfileForm = SchemaForm<ProfileFormValues, CompanyProfile>;

export function useProfileForm(
  profile: CompanyProfile | undefined,
  onSubmit: (profile: CompanyProfile) => unknown,
): ProfileForm {
  return useSchemaForm({
    schema: profileFormSchema,
    defaultValues: {
      legalName: '',
      keywords: [],
      catalogCodes: [],
      regionUfs: [],
      regionCities: [],
      modalities: [],
      ...profile,
      cnpj: formatCnpj(profile?.cnpj ?? ''),
      valueMin: formatDecimalInput(profile?.valueMin),
      valueMax: formatDecimalInput(profile?.valueMax),
    },
    onSubmit,
  });
}
