import type { CompanySize } from '../companies';
import type { ChecklistDocument, ChecklistRow } from './checklist';
import { isTaxOrLabourCertificate } from './document-types';

/** What the law adds about these rows for a company of this size, in pt-BR. */
export function listChecklistNotes(
  rows: ChecklistRow<ChecklistDocument>[],
  size: CompanySize,
): string[] {
  const notes: string[] = [];
  const hasRedTaxRow = rows.some(
    ({ item, color }) =>
      color === 'red' && isTaxOrLabourCertificate(item.requiredDocType),
  );
  if (hasRedTaxRow && size !== 'other')
    notes.push(
      'MEI, ME e EPP devem entregar todas as certidões, mesmo com débitos. Se ganharem, têm 5 dias úteis para regularizar, que o órgão pode prorrogar por mais 5 (LC 123, arts. 42 e 43).',
    );

  const needsBalanceSheet = rows.some(
    ({ item, isRequired }) =>
      isRequired && item.requiredDocType === 'balance_sheet',
  );
  if (needsBalanceSheet)
    notes.push(
      'Empresa com menos de 2 anos apresenta só o último exercício (art. 69, § 6º); se foi aberta neste ano, o balanço de abertura (art. 65, § 1º).',
    );
  if (needsBalanceSheet && size === 'MEI')
    notes.push(
      'O MEI também apresenta balanço quando o edital pede (TCU, Acórdão 2586/2024).',
    );
  return notes;
}
