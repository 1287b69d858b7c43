import type { CardTender } from '@tender-finder/domain/funnel';
import {
  formatTenderValue,
  isTenderOpen,
  TENDER_STATUS_NAMES,
} from '@tender-finder/domain/tenders';
import { formatDateTime } from '@tender-finder/domain/time';
import type { ReactElement } from 'react';
import { Card, Notice, Text } from '../../../ui';
import { formatCardBuyer } from '../describe-card';

export function TenderSummary({
  tender,
  now,
}: {
  tender: CardTender;
  now: Date;
}): ReactElement {
  const { status, proposalCloseAt, estimatedValue } = tender;
  return (
    <Card>
      {status !== 'published' && (
        <Notice
          tone="warning"
          message={`${TENDER_STATUS_NAMES[status]}: esta licitação não está recebendo propostas.`}
        />
      )}
      <Text variant="strong">{tender.summary}</Text>
      <Text variant="caption" color="muted">
        {formatCardBuyer(tender)}
      </Text>
      <Text variant="caption">
        {estimatedValue !== null && 'Valor estimado: '}
        <Text variant="label">{formatTenderValue(tender)}</Text>
        {tender.isValueAbsurd && ' (valor suspeito, fora dos totais)'}
      </Text>
      {status === 'published' && proposalCloseAt !== null && (
        <Text variant="caption">
          {isTenderOpen(tender, now) ? 'Encerra em ' : 'Encerrou em '}
          <Text variant="label">{formatDateTime(proposalCloseAt)}</Text>{' '}
          (Brasília)
        </Text>
      )}
    </Card>
  );
}
