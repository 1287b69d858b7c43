import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import {
  addDays,
  formatDate,
  toBrasiliaDate,
} from '@tender-finder/domain/time';
import {
  DOCUMENT_TYPE_NAMES,
  documentEntity,
  type DocumentFields,
  type DocumentType,
} from '@tender-finder/domain/vault';
import type { ServerDependencies } from '../../server/dependencies';
import { publishChange } from '../../server/features/sync';
import { storeFile } from '../../server/features/vault';
import { buildTextPdf } from './text-pdf';

interface SampleDocument {
  type: DocumentType;
  issuer: string;
  ageDays: number;
  validityDays?: number;
  title?: string;
}

const SAMPLE_DOCUMENTS: SampleDocument[] = [
  {
    type: 'activity_licence',
    title: 'Alvará sanitário',
    issuer: 'Vigilância Sanitária',
    ageDays: 368,
    validityDays: 365,
  },
  { type: 'fgts_crf', issuer: 'Caixa', ageDays: 19, validityDays: 29 },
  { type: 'bankruptcy', issuer: 'TJMG', ageDays: 66, validityDays: 90 },
  { type: 'state_cnd', issuer: 'SEFAZ/MG', ageDays: 5, validityDays: 90 },
  {
    type: 'municipal_cnd',
    issuer: 'Prefeitura de Belo Horizonte',
    ageDays: 12,
    validityDays: 120,
  },
  { type: 'cndt', issuer: 'TST', ageDays: 24, validityDays: 180 },
  {
    type: 'federal_cnd',
    issuer: 'Receita Federal e PGFN',
    ageDays: 2,
    validityDays: 180,
  },
  { type: 'cnpj_card', issuer: 'Receita Federal', ageDays: 15 },
  { type: 'articles', issuer: 'Junta Comercial', ageDays: 400 },
];

/** Stores a document and its PDF as if a device had sent them. Returns its id. */
export async function storeDocument(
  dependencies: ServerDependencies,
  companyId: string,
  fields: DocumentFields,
  pdf: Uint8Array,
): Promise<string> {
  const id = randomUUID();
  await storeFile(
    dependencies,
    { companyId, fileRef: fields.fileRef },
    Readable.from(Buffer.from(pdf)),
  );
  await dependencies.db.transaction().execute(async (db) => {
    await publishChange(
      { ...dependencies, db },
      {
        scope: { kind: 'company', id: companyId },
        entity: documentEntity,
        rowIds: [id],
      },
    );
    await db
      .insertInto('document')
      .values({
        ...fields,
        id,
        companyId,
        contentType: 'application/pdf',
        sizeBytes: pdf.length,
      })
      .execute();
  });
  return id;
}

/** Every default checklist item is covered. Two documents expire soon, and an optional one has expired. */
export async function createSampleDocuments(
  dependencies: ServerDependencies,
  companyId: string,
): Promise<void> {
  const today = toBrasiliaDate(dependencies.clock.now());
  for (const sample of SAMPLE_DOCUMENTS) {
    const { type, issuer, title = DOCUMENT_TYPE_NAMES[type] } = sample;
    const issuedAt = addDays(today, -sample.ageDays);
    const expiresAt = sample.validityDays
      ? addDays(issuedAt, sample.validityDays)
      : null;
    const pdf = await buildTextPdf(
      [
        title.toUpperCase(),
        'Documento de demonstração, sem valor legal.',
        `Emissão: ${formatDate(issuedAt)}`,
        `Validade: ${expiresAt ? formatDate(expiresAt) : 'indeterminada'}`,
      ].join('\n\n'),
    );
    await storeDocument(
      dependencies,
      companyId,
      {
        type,
        title,
        issuer,
        issuedAt,
        expiresAt,
        restriction: null,
        fileRef: randomUUID(),
      },
      pdf,
    );
  }
}
