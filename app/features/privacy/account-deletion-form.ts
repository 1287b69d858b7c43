import { currentPasswordSchema } from '@tender-finder/domain/accounts';
import type { CompanyChoice } from '@tender-finder/domain/privacy';
import { z } from 'zod';

/** Stands in a choice for the successor's id. */
export const DELETE_COMPANY = 'delete';

export const accountDeletionFormSchema = z
  .object({
    password: currentPasswordSchema,
    choiceByCompanyId: z.record(
      z.string(),
      z.string().min(1, 'Escolha o que fazer com esta empresa'),
    ),
  })
  .transform(({ password, choiceByCompanyId }) => ({
    password,
    companyChoices: Object.entries(choiceByCompanyId).map(
      ([companyId, choice]): CompanyChoice => ({
        companyId,
        successorId: choice === DELETE_COMPANY ? null : choice,
      }),
    ),
  }));

export type AccountDeletionInput = z.input<typeof accountDeletionFormSchema>;
export type AccountDeletionOutput = z.output<typeof accountDeletionFormSchema>;
