import { formatDate } from '../time';
import type { ChecklistDocument, ChecklistRow } from './checklist';

export function describeChecklistState({
  state,
  documents,
}: ChecklistRow<ChecklistDocument>): string {
  const expiresAt = documents[0]?.expiresAt;
  const date = expiresAt && formatDate(expiresAt);
  switch (state) {
    case 'valid':
      return date ? `Válido até ${date}` : 'No cofre, não vence';
    case 'expires_before_closing':
      return `Vence em ${date}, antes do encerramento`;
    case 'expired':
      return `Venceu em ${date}`;
    case 'positive':
      return 'Certidão positiva';
    case 'not_for_tenders':
      return 'Não vale para licitações';
    case 'missing':
      return 'Falta no cofre';
  }
}
