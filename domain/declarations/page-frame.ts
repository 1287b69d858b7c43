import { type CompanyProfile, formatCnpj } from '../companies';
import type { PageFrame } from '../printing';
import type { Tender } from '../tenders';
import { type CalendarDate, formatLongDate } from '../time';
import {
  formatCpf,
  formatPostalCode,
  type LegalDetails,
  type Signer,
} from './legal-details';

export interface SigningContext {
  company: Pick<CompanyProfile, 'legalName' | 'cnpj' | 'city' | 'uf'>;
  details: LegalDetails;
  tender: Tender | undefined;
  date: CalendarDate;
}

export function formatAddress({ company, details }: SigningContext): string {
  return [
    details.street,
    details.streetNumber,
    details.complement,
    details.district,
    `${company.city}/${company.uf}`,
    `CEP ${formatPostalCode(details.postalCode)}`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** `Pregão eletrônico nº 12/2027` */
export function formatNoticeReference(tender: Tender): string {
  return tender.noticeNumber
    ? `${tender.modalityName} nº ${tender.noticeNumber}`
    : tender.modalityName;
}

function listTenderReferences(tender: Tender): PageFrame['references'] {
  return [
    { label: 'Órgão', value: tender.buyerName },
    { label: 'Referência', value: formatNoticeReference(tender) },
    { label: 'Processo', value: tender.processNumber ?? '' },
    { label: 'Id PNCP', value: tender.controlNumber },
    { label: 'Objeto', value: tender.object },
  ].filter(({ value }) => value !== '');
}

function buildSignature(
  details: LegalDetails,
  signer: Signer,
): PageFrame['signature'] {
  if (signer === 'technicalLead') {
    return {
      name: details.technicalLeadName,
      lines: ['Responsável técnico', details.technicalLeadRegistration],
    };
  }
  return {
    name: details.representativeName,
    lines: [
      details.representativeRole,
      `CPF ${formatCpf(details.representativeCpf)}`,
    ],
  };
}

/** The letterhead, tender references, date and signature of a company's document. */
export function buildPageFrame(
  context: SigningContext,
  title: string,
  signer: Signer,
): PageFrame {
  const { company, details, tender, date } = context;
  // Formal documents write the first day of a month as an ordinal.
  const dateText = formatLongDate(date).replace(/^1 /, '1º ');
  return {
    letterhead: {
      name: company.legalName,
      lines: [`CNPJ ${formatCnpj(company.cnpj)}`, formatAddress(context)],
    },
    title,
    references: tender ? listTenderReferences(tender) : [],
    placeAndDate: `${company.city}/${company.uf}, ${dateText}.`,
    signature: buildSignature(details, signer),
  };
}
