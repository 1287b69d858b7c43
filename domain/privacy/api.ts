import { z } from 'zod';
import { accountProblems, currentPasswordSchema } from '../accounts';
import { companyParamsSchema, defineEndpoint, defineProblem } from '../api';
import { companyOutcomeSchema } from './company-outcome';
import { MAX_USAGE_BATCH_SIZE, usageEventNameSchema } from './usage-events';

export const privacyProblems = {
  companyChoiceRequired: defineProblem(
    'company_choice_required',
    409,
    'Uma das suas equipes mudou. Confira o destino de cada empresa e tente de novo.',
  ),
  otherAdmins: defineProblem(
    'other_admins',
    409,
    'A empresa tem outros administradores. Só quem a administra sozinho pode excluí-la.',
  ),
} as const;

/** The path of the app's screen, which the public deletion page links to. */
export const ACCOUNT_DELETION_SCREEN_PATH = 'excluir-conta';

const affectedCompanySchema = z.object({
  id: z.uuid(),
  legalName: z.string(),
  outcome: companyOutcomeSchema,
  otherMembers: z.array(
    z.object({ id: z.uuid(), name: z.string(), email: z.string() }),
  ),
});
export type AffectedCompany = z.infer<typeof affectedCompanySchema>;

const companyChoiceSchema = z.object({
  companyId: z.uuid(),
  /** The member who becomes admin, or null to delete the company. */
  successorId: z.uuid().nullable(),
});
export type CompanyChoice = z.infer<typeof companyChoiceSchema>;

export const previewAccountDeletionEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/me/deletion',
  summary: 'List what deleting the account does to each company',
  access: 'user',
  response: z.object({ items: z.array(affectedCompanySchema) }),
});

export const deleteAccountEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/me/deletion',
  summary: 'End every session and queue the erasure of the account',
  access: 'user',
  body: z.object({
    password: currentPasswordSchema,
    companyChoices: z.array(companyChoiceSchema),
  }),
  problems: [
    accountProblems.wrongPassword,
    privacyProblems.companyChoiceRequired,
  ],
});

export const deleteCompanyEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/companies/:companyId/deletion',
  summary: 'Remove every member and queue the erasure of the company',
  access: 'admin',
  params: companyParamsSchema,
  body: z.object({ password: currentPasswordSchema }),
  problems: [accountProblems.wrongPassword, privacyProblems.otherAdmins],
});

export const exportDataEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/me/export',
  summary: "Download the user's and their companies' data and files as a ZIP",
  access: 'user',
  download: true,
});

export const recordUsageEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/me/usage-events',
  summary: 'Count screen views and actions, unless the user switched that off',
  access: 'user',
  body: z.object({
    eventNames: z.array(usageEventNameSchema).max(MAX_USAGE_BATCH_SIZE),
  }),
});

export const privacyNoticeEndpoint = defineEndpoint({
  method: 'GET',
  path: '/privacidade',
  summary: 'The privacy notice, as an HTML page',
  access: 'public',
  download: true,
});

export const termsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/termos',
  summary: 'The terms of use, as an HTML page',
  access: 'public',
  download: true,
});

export const deletionInstructionsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/exclusao-de-conta',
  summary: 'How to delete an account, as the HTML page that Google Play lists',
  access: 'public',
  download: true,
});
