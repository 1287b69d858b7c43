import { formatCnpj } from '@tender-finder/domain/companies';
import { formatCity } from '@tender-finder/domain/places';
import { formatModality, type Tender } from '@tender-finder/domain/tenders';
import { formatDateTime, type Instant } from '@tender-finder/domain/time';
import { type ReactElement, useState } from 'react';
import { Card, Column, Text } from '../../ui';
import { ExpandButton } from './expand-button';

function formatBrasiliaInstant(instant: Instant | null): string | null {
  return instant && `${formatDateTime(instant)} (Brasília)`;
}

function listFields(tender: Tender): [label: string, value: string | null][] {
  return [
    ['Órgão', `${tender.buyerName} · ${formatCnpj(tender.buyerCnpj)}`],
    ['Unidade compradora', tender.buyerUnit],
    ['Local', formatCity({ name: tender.city, uf: tender.uf })],
    ['Modalidade', formatModality(tender)],
    ['Amparo legal', tender.legalBasis],
    ['Publicação', formatBrasiliaInstant(tender.publishedAt)],
    ['Início das propostas', formatBrasiliaInstant(tender.proposalOpenAt)],
    ['Fim das propostas', formatBrasiliaInstant(tender.proposalCloseAt)],
    ['Processo', tender.processNumber],
    ['Número de controle no PNCP', tender.controlNumber],
  ];
}

/** The object and the other fields as the buyer published them. */
export function OfficialRecord({ tender }: { tender: Tender }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const fields = isExpanded
    ? listFields(tender).filter(([, value]) => value)
    : [];
  return (
    <Card>
      <Column gap={2}>
        <Text variant="caption" color="muted">
          Objeto oficial
        </Text>
        <Text
          variant="caption"
          selectable={isExpanded}
          numberOfLines={isExpanded ? undefined : 2}
        >
          {tender.object}
        </Text>
      </Column>
      {fields.map(([label, value]) => (
        <Column key={label} gap={2}>
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text variant="caption" selectable>
            {value}
          </Text>
        </Column>
      ))}
      <ExpandButton
        label="Ver texto completo, datas e órgão"
        isExpanded={isExpanded}
        onChange={setIsExpanded}
      />
    </Card>
  );
}
