import { z } from 'zod';

/** In the order in which the form lists them: the most requested first. */
export const DOCUMENT_TYPE_NAMES = {
  federal_cnd: 'Certidão federal',
  state_cnd: 'Certidão estadual',
  municipal_cnd: 'Certidão municipal',
  fgts_crf: 'Regularidade do FGTS',
  cndt: 'Débitos trabalhistas',
  bankruptcy: 'Certidão de falência',
  cnpj_card: 'Cartão CNPJ',
  articles: 'Contrato social',
  ccmei: 'Certificado do MEI (CCMEI)',
  tax_registration: 'Inscrição estadual ou municipal',
  activity_licence: 'Alvará ou licença',
  balance_sheet: 'Balanço patrimonial',
  financial_ratios: 'Índices contábeis',
  commitments_list: 'Relação de compromissos',
  technical_certificate: 'Atestado de capacidade técnica',
  professional_record: 'Acervo técnico do profissional',
  council_registration: 'Registro no conselho profissional',
  resources_list: 'Relação de equipe e equipamentos',
  no_minors_declaration: 'Declaração de que não emprega menores',
  conditions_declaration: 'Declaração de ciência das condições',
  other: 'Outro documento',
};

export type DocumentType = keyof typeof DOCUMENT_TYPE_NAMES;

export const documentTypeSchema = z.enum(
  Object.keys(DOCUMENT_TYPE_NAMES) as DocumentType[],
  'Escolha o tipo do documento',
);

const TAX_AND_LABOUR_CERTIFICATES: DocumentType[] = [
  'federal_cnd',
  'state_cnd',
  'municipal_cnd',
  'fgts_crf',
  'cndt',
];

/** A small business may settle these after winning (LC 123/2006, arts. 42 and 43). */
export function isTaxOrLabourCertificate(type: DocumentType): boolean {
  return TAX_AND_LABOUR_CERTIFICATES.includes(type);
}

/** The document states a result, which may be a restriction. */
export function isClearanceCertificate(type: DocumentType): boolean {
  return isTaxOrLabourCertificate(type) || type === 'bankruptcy';
}
