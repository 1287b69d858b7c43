import {
  dateInputSchema,
  formatDate,
  parseDate,
} from '@tender-finder/domain/time';
import {
  type DocumentFields,
  documentFieldsSchema,
  documentTypeSchema,
  restrictionSchema,
} from '@tender-finder/domain/vault';
import { z } from 'zod';
import type { SchemaForm } from '../../../ui';

interface ExpiryInput {
  issuedAt: string;
  expiresAt: string;
  isPermanent: boolean;
}

/** A blank expiry would turn the checklist green for good, so "none" is an explicit choice. */
function findExpiryError({
  issuedAt,
  expiresAt,
  isPermanent,
}: ExpiryInput): string | undefined {
  if (isPermanent) return undefined;
  const expiryDate = parseDate(expiresAt);
  if (!expiryDate)
    return 'Digite uma data, como 25/07/2027, ou marque que não vence';
  return expiryDate < issuedAt
    ? 'A validade não pode ser anterior à emissão'
    : undefined;
}

export function createDocumentFormSchema(
  today: string,
): z.ZodType<DocumentFields, DocumentInput> {
  return documentFieldsSchema
    .extend({
      fileRef: z.uuid('Escolha o arquivo do documento'),
      type: documentTypeSchema.nullable().pipe(documentTypeSchema),
      issuedAt: dateInputSchema.refine(
        (date) => date <= today,
        'A emissão não pode estar no futuro',
      ),
      expiresAt: z.string(),
      isPermanent: z.boolean(),
      restriction: restrictionSchema.or(z.literal('none')),
    })
    .superRefine((values, context) => {
      const message = findExpiryError(values);
      if (message)
        context.addIssue({ code: 'custom', path: ['expiresAt'], message });
    })
    .transform(({ isPermanent, expiresAt, restriction, ...fields }) => ({
      ...fields,
      expiresAt: isPermanent ? null : parseDate(expiresAt),
      restriction: restriction === 'none' ? null : restriction,
    }));
}

export interface DocumentInput
  extends ExpiryInput, Pick<DocumentFields, 'fileRef' | 'title' | 'issuer'> {
  type: DocumentFields['type'] | null;
  restriction: NonNullable<DocumentFields['restriction']> | 'none';
}

export type DocumentForm = SchemaForm<DocumentInput, DocumentFields>;

/** The fields that belong to one copy of a document, and that renewing clears. */
export const EMPTY_COPY_INPUT = {
  fileRef: '',
  issuedAt: '',
  expiresAt: '',
  restriction: 'none',
} as const;

export function toDocumentInput({
  type,
  title,
  issuer,
  fileRef,
  issuedAt,
  expiresAt,
  restriction,
}: DocumentFields): DocumentInput {
  return {
    type,
    title,
    issuer,
    fileRef,
    issuedAt: formatDate(issuedAt),
    expiresAt: expiresAt ? formatDate(expiresAt) : '',
    isPermanent: expiresAt === null,
    restriction: restriction ?? 'none',
  };
}
