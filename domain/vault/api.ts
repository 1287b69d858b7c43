import { z } from 'zod';
import { companyParamsSchema, defineEndpoint, defineProblem } from '../api';
import { calendarDateSchema } from '../time';
import { MAX_FILE_BYTES } from './document-file';
import { documentTypeSchema } from './document-types';

export const vaultProblems = {
  fileTooLarge: defineProblem(
    'file_too_large',
    413,
    'O arquivo passa de 20 MB. Escolha um menor.',
  ),
  unsupportedFileType: defineProblem(
    'unsupported_file_type',
    415,
    'Este arquivo não é um PDF, JPG ou PNG. Escolha outro.',
  ),
  tooManyUploads: defineProblem(
    'too_many_uploads',
    429,
    'Há arquivos demais aguardando gravação. Tente de novo mais tarde.',
  ),
} as const;

const uploadLimit = {
  maxBytes: MAX_FILE_BYTES,
  tooLargeProblem: vaultProblems.fileTooLarge,
};

const fileParamsSchema = companyParamsSchema.extend({ fileRef: z.uuid() });

export const uploadFileEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/companies/:companyId/files/:fileRef',
  summary:
    'Store a PDF, JPG or PNG. Repeating a stored fileRef changes nothing',
  access: 'member',
  params: fileParamsSchema,
  upload: uploadLimit,
  problems: [vaultProblems.unsupportedFileType, vaultProblems.tooManyUploads],
});

export const downloadFileEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/companies/:companyId/files/:fileRef',
  summary: 'Download a stored file',
  access: 'member',
  params: fileParamsSchema,
  download: true,
});

/** Each field is null where the file does not state it. */
const certificateReadingSchema = z.object({
  type: documentTypeSchema.nullable(),
  issuer: z.string().nullable(),
  issuedAt: calendarDateSchema.nullable(),
  expiresAt: calendarDateSchema.nullable(),
  expirySource: z.enum(['printed', 'range', 'duration', 'none']),
  /** `negative` is the clean result: no debts. */
  result: z
    .enum(['negative', 'positive_with_negative_effect', 'positive'])
    .nullable(),
  notValidForTenders: z.boolean(),
  /** The holder's. Some certificates print only its 8-character root. */
  cnpj: z.string().nullable(),
  cnpjRoot: z.string().nullable(),
  isOtherCompany: z.boolean(),
});
export type CertificateReading = z.infer<typeof certificateReadingSchema>;

export const readCertificateEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/companies/:companyId/documents/read',
  summary:
    'Read the type, dates and result of a PDF certificate, storing nothing',
  access: 'member',
  params: companyParamsSchema,
  upload: uploadLimit,
  response: certificateReadingSchema,
  problems: [vaultProblems.unsupportedFileType],
});
