import { toBrasiliaDate } from '@tender-finder/domain/time';
import {
  type Checklist,
  type ChecklistInput,
  checklistSwitchEntity,
  documentEntity,
  evaluateChecklist,
  type VaultDocument,
} from '@tender-finder/domain/vault';
import { useMemo } from 'react';
import { useCompany } from '../companies';

export type ChecklistTender = ChecklistInput<VaultDocument>['tender'];

/** Call it in an `observer`. Omit `tender` for the company's own checklist. */
export function useChecklist(
  now: Date,
  tender?: ChecklistTender,
): Checklist<VaultDocument> {
  const { replica } = useCompany();
  const documents = replica.listRows(documentEntity);
  const switches = replica.listRows(checklistSwitchEntity);
  const today = toBrasiliaDate(now);
  const { controlNumber, proposalCloseAt = null } = tender ?? {};
  return useMemo(
    () =>
      evaluateChecklist({
        documents,
        switches,
        today,
        tender: controlNumber ? { controlNumber, proposalCloseAt } : undefined,
      }),
    [documents, switches, today, controlNumber, proposalCloseAt],
  );
}
