import {
  type AlertProfileInput,
  alertProfileInputSchema,
  alertCriteriaSchema,
  EMPTY_ALERT_CRITERIA,
  previewAlertEndpoint,
} from '@tender-finder/domain/alerts';
import type { EndpointResponse } from '@tender-finder/domain/api';
import { formatCount } from '@tender-finder/domain/numbers';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getUserMessage } from '../../platform/api/errors';
import { useApiQuery } from '../../platform/api/use-api';
import { useDebouncedValue } from '../../platform/use-debounced-value';
import { useNow } from '../../platform/use-now';
import { Section, Text } from '../../ui';
import { TenderRow } from '../tenders';

const PREVIEW_DELAY_MS = 400;

type PreviewQuery = UseQueryResult<
  EndpointResponse<typeof previewAlertEndpoint>
>;

/** Disabled while `input` is invalid. */
export function usePreview(input: Partial<AlertProfileInput>): PreviewQuery {
  const { data: fields } = alertProfileInputSchema.safeParse(
    useDebouncedValue(input, PREVIEW_DELAY_MS),
  );
  // Parsing drops the name, so that typing it sends no request.
  const body = alertCriteriaSchema.parse(fields ?? EMPTY_ALERT_CRITERIA);
  return useApiQuery(
    previewAlertEndpoint,
    { body },
    { enabled: fields !== undefined, placeholderData: keepPreviousData },
  );
}

function describePreview({ isEnabled, data, error }: PreviewQuery): string {
  if (!isEnabled) return 'Preencha os campos para ver o que combina agora';
  if (error) return `Prévia indisponível. ${getUserMessage(error)}`;
  if (!data) return 'Procurando licitações abertas…';
  if (data.total === 0) return 'Nenhuma licitação aberta combina agora';
  return `${formatCount(data.total, 'licitação aberta combina', 'licitações abertas combinam')} agora`;
}

export function PreviewCount({
  preview,
}: {
  preview: PreviewQuery;
}): ReactElement {
  return (
    <Text
      variant="label"
      color={preview.isEnabled && preview.data?.total ? 'primary' : 'muted'}
      align="center"
      aria-live="polite"
    >
      {describePreview(preview)}
    </Text>
  );
}

export function PreviewTenders({
  preview,
}: {
  preview: PreviewQuery;
}): ReactElement | null {
  const now = useNow();
  if (!preview.isEnabled || !preview.data?.total) return null;
  return (
    <Section title="Prévia: as mais recentes">
      {preview.data.items.map((tender) => (
        <TenderRow key={tender.controlNumber} tender={tender} now={now} />
      ))}
    </Section>
  );
}
