import type { DocumentType } from './document-types';

export const CHECKLIST_GROUP_NAMES = {
  legal: 'Jurídica',
  tax_labour: 'Fiscal, social e trabalhista',
  financial: 'Econômico-financeira',
  technical: 'Técnica',
};

type ChecklistGroup = keyof typeof CHECKLIST_GROUP_NAMES;

export interface ChecklistItem {
  /** Stored in switches, so it never changes. */
  id: string;
  group: ChecklistGroup;
  label: string;
  /** The article of Lei 14.133/2021. */
  legalBasis: string;
  requiredDocType: DocumentType;
  /** What an MEI hands in instead. Either type satisfies the item. */
  meiDocType?: DocumentType;
  isRequiredByDefault?: true;
}

export const CHECKLIST_ITEMS: readonly ChecklistItem[] = [
  {
    id: 'articles',
    group: 'legal',
    label: 'Contrato social, estatuto ou CCMEI',
    legalBasis: 'art. 66',
    requiredDocType: 'articles',
    meiDocType: 'ccmei',
    isRequiredByDefault: true,
  },
  {
    id: 'activity_authorization',
    group: 'legal',
    label: 'Autorização para atividade regulada',
    legalBasis: 'art. 66',
    requiredDocType: 'activity_licence',
  },
  {
    id: 'cnpj_card',
    group: 'tax_labour',
    label: 'Cartão CNPJ',
    legalBasis: 'art. 68, I',
    requiredDocType: 'cnpj_card',
    isRequiredByDefault: true,
  },
  {
    id: 'tax_registration',
    group: 'tax_labour',
    label: 'Inscrição estadual ou municipal',
    legalBasis: 'art. 68, II',
    requiredDocType: 'tax_registration',
  },
  {
    id: 'federal_cnd',
    group: 'tax_labour',
    label: 'Certidão federal (CND)',
    legalBasis: 'art. 68, III e IV',
    requiredDocType: 'federal_cnd',
    isRequiredByDefault: true,
  },
  {
    id: 'state_cnd',
    group: 'tax_labour',
    label: 'Certidão estadual',
    legalBasis: 'art. 68, III',
    requiredDocType: 'state_cnd',
    isRequiredByDefault: true,
  },
  {
    id: 'municipal_cnd',
    group: 'tax_labour',
    label: 'Certidão municipal',
    legalBasis: 'art. 68, III',
    requiredDocType: 'municipal_cnd',
    isRequiredByDefault: true,
  },
  {
    id: 'fgts_crf',
    group: 'tax_labour',
    label: 'Regularidade do FGTS (CRF)',
    legalBasis: 'art. 68, IV',
    requiredDocType: 'fgts_crf',
    isRequiredByDefault: true,
  },
  {
    id: 'cndt',
    group: 'tax_labour',
    label: 'Débitos trabalhistas (CNDT)',
    legalBasis: 'art. 68, V',
    requiredDocType: 'cndt',
    isRequiredByDefault: true,
  },
  {
    id: 'no_minors_declaration',
    group: 'tax_labour',
    label: 'Declaração de que não emprega menores',
    legalBasis: 'art. 68, VI',
    requiredDocType: 'no_minors_declaration',
  },
  {
    id: 'bankruptcy',
    group: 'financial',
    label: 'Certidão negativa de falência',
    legalBasis: 'art. 69, II',
    requiredDocType: 'bankruptcy',
    isRequiredByDefault: true,
  },
  {
    id: 'balance_sheet',
    group: 'financial',
    label: 'Balanço e DRE dos 2 últimos exercícios',
    legalBasis: 'art. 69, I',
    requiredDocType: 'balance_sheet',
  },
  {
    id: 'financial_ratios',
    group: 'financial',
    label: 'Índices contábeis ou capital mínimo',
    legalBasis: 'art. 69, §§ 1º e 4º',
    requiredDocType: 'financial_ratios',
  },
  {
    id: 'commitments_list',
    group: 'financial',
    label: 'Relação de compromissos assumidos',
    legalBasis: 'art. 69, § 3º',
    requiredDocType: 'commitments_list',
  },
  {
    id: 'professional_record',
    group: 'technical',
    label: 'Acervo técnico do profissional',
    legalBasis: 'art. 67, I',
    requiredDocType: 'professional_record',
  },
  {
    id: 'technical_certificate',
    group: 'technical',
    label: 'Atestado de capacidade técnica',
    legalBasis: 'art. 67, II',
    requiredDocType: 'technical_certificate',
  },
  {
    id: 'resources_list',
    group: 'technical',
    label: 'Equipe, instalações e equipamentos',
    legalBasis: 'art. 67, III',
    requiredDocType: 'resources_list',
  },
  {
    id: 'special_law_proof',
    group: 'technical',
    label: 'Requisitos de lei especial',
    legalBasis: 'art. 67, IV',
    requiredDocType: 'activity_licence',
  },
  {
    id: 'council_registration',
    group: 'technical',
    label: 'Registro no conselho profissional',
    legalBasis: 'art. 67, V',
    requiredDocType: 'council_registration',
  },
  {
    id: 'conditions_declaration',
    group: 'technical',
    label: 'Declaração de ciência das condições',
    legalBasis: 'art. 67, VI',
    requiredDocType: 'conditions_declaration',
  },
];
