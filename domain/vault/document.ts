import { z } from 'zod';
import { defineEntity } from '../sync';
import { createTextSchema } from '../text';
import { calendarDateSchema } from '../time';
import { type CertificateReading, uploadFileEndpoint } from './api';
import { contentTypeSchema } from './document-file';
import { documentTypeSchema } from './document-types';

/** Why a certificate that is in date is still not accepted in a tender. */
export const restrictionSchema = z.enum(['positive', 'not_for_tenders']);
export type Restriction = z.infer<typeof restrictionSchema>;

export const documentFieldsSchema = z.object({
  type: documentTypeSchema,
  title: createTextSchema(120).min(1, 'Dê um nome ao documento'),
  issuer: createTextSchema(120),
  issuedAt: calendarDateSchema,
  /** The last valid day. Null when the document never expires. */
  expiresAt: calendarDateSchema.nullable(),
  restriction: restrictionSchema.nullable(),
  /** The id of an uploaded file. A file never changes: renewing uploads another. */
  fileRef: z.uuid().toLowerCase(),
});
export type DocumentFields = z.infer<typeof documentFieldsSchema>;

const fileDetailsSchema = z.object({
  sizeBytes: z.int(),
  contentType: contentTypeSchema,
});
export type FileDetails = z.infer<typeof fileDetailsSchema>;

export type VaultDocument = { id: string } & DocumentFields & FileDetails;

export const documentEntity = defineEntity({
  name: 'document',
  scopeKind: 'company',
  fieldsSchema: documentFieldsSchema,
  derivedSchema: fileDetailsSchema,
  file: { field: 'fileRef', uploadEndpoint: uploadFileEndpoint },
  label: 'Documento do cofre',
  typedFields: ['title', 'issuer'],
  fieldLabels: {
    type: 'tipo',
    title: 'nome',
    issuer: 'emissor',
    issuedAt: 'data de emissão',
    expiresAt: 'validade',
    restriction: 'situação',
    fileRef: 'arquivo',
  },
});

/** A "positiva com efeitos de negativa" is accepted like a clean certificate. */
export function getRestriction({
  result,
  notValidForTenders,
}: CertificateReading): Restriction | null {
  if (result === 'positive') return 'positive';
  return notValidForTenders ? 'not_for_tenders' : null;
}
