import { formatCnpj } from '@tender-finder/domain/companies';
import {
  DOCUMENT_TYPE_NAMES,
  type DocumentType,
  getRestriction,
} from '@tender-finder/domain/vault';
import type { ReactElement } from 'react';
import { Column, Notice } from '../../../ui';
import { RESTRICTION_WARNINGS } from '../describe-document';
import type { ReadingState } from './use-document-file';

interface ReadingNoticesProps {
  reading: ReadingState;
  /** The type that the form was opened for. */
  expectedType: DocumentType | null;
}

export function ReadingNotices({
  reading,
  expectedType,
}: ReadingNoticesProps): ReactElement {
  if (reading === 'pending') return <Notice message="Lendo o documento…" />;
  if (reading === 'failed')
    return (
      <Notice message="Não foi possível ler o PDF agora. Preencha os dados abaixo." />
    );

  const { type, issuedAt, expiresAt, cnpj, cnpjRoot } = reading;
  const restriction = getRestriction(reading);
  return (
    <Column gap={8}>
      {type || issuedAt || expiresAt ? (
        <Notice
          tone="primary"
          message="Preenchemos com o que lemos no PDF. Confira antes de salvar."
        />
      ) : (
        <Notice message="Não reconhecemos o texto deste PDF. Preencha os dados abaixo." />
      )}
      {restriction && (
        <Notice tone="danger" message={RESTRICTION_WARNINGS[restriction]} />
      )}
      {reading.result === 'positive_with_negative_effect' && (
        <Notice message="É uma certidão positiva com efeitos de negativa: vale como uma negativa." />
      )}
      {reading.isOtherCompany && (
        <Notice
          tone="warning"
          message={`O CNPJ do documento (${cnpj ? formatCnpj(cnpj) : cnpjRoot}) é de outra empresa.`}
        />
      )}
      {type && expectedType && type !== expectedType && (
        <Notice
          tone="warning"
          message={`O arquivo parece ser “${DOCUMENT_TYPE_NAMES[type]}”, e não “${DOCUMENT_TYPE_NAMES[expectedType]}”.`}
        />
      )}
    </Column>
  );
}
