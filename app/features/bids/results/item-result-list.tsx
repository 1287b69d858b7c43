import {
  describeItemResult,
  type ItemResult,
  listItemAwardsEndpoint,
  listItemResults,
} from '@tender-finder/domain/bids';
import {
  type Decimal,
  formatNumber,
  formatUnitPrice,
} from '@tender-finder/domain/numbers';
import { toTitleCase } from '@tender-finder/domain/tenders';
import { useQuery } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { useApi } from '../../../platform/api/use-api';
import { useOfflineFallback } from '../../../platform/cache/use-offline-fallback';
import {
  Button,
  Column,
  Divider,
  Icon,
  Notice,
  Row,
  Skeleton,
  Text,
} from '../../../ui';
import { useCompany } from '../../companies';
import { formatItemTitle } from '../describe-item';
import { useBidStore } from '../use-bid-store';
import { OUTCOME_APPEARANCES } from './result-appearance';

const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 30;
const MAX_STORED_TENDER_COUNT = 100;

function PriceRow({
  label,
  unitPrice,
}: {
  label: string;
  unitPrice: Decimal;
}): ReactElement {
  return (
    <Row align="flex-start">
      <Column grow>
        <Text variant="caption" color="muted">
          {label}
        </Text>
      </Column>
      <Text variant="label">{formatUnitPrice(unitPrice)}</Text>
    </Row>
  );
}

function ItemResultRow({ result }: { result: ItemResult }): ReactElement {
  const { outcome, award, line } = result;
  const { icon, color } = OUTCOME_APPEARANCES[outcome];
  return (
    <>
      <Divider />
      <Column gap={4} accessible>
        <Text variant="label" numberOfLines={2}>
          {formatItemTitle({ ...award, number: award.itemNumber })}
        </Text>
        <PriceRow
          label={toTitleCase(award.supplier.name)}
          unitPrice={award.unitValue}
        />
        {line && <PriceRow label="Sua planilha" unitPrice={line.unitPrice} />}
        <Row gap={6}>
          <Icon source={icon} size={14} color={color} />
          <Text variant="caption" color={color}>
            {describeItemResult(result)}
          </Text>
        </Row>
      </Column>
    </>
  );
}

interface ItemResultListProps {
  controlNumber: string;
  /** The awards are read again when it changes. */
  resultVersion: number;
}

export const ItemResultList = observer(function ItemResultList({
  controlNumber,
  resultVersion,
}: ItemResultListProps) {
  const api = useApi();
  const { company, replica } = useCompany();
  const [shownCount, setShownCount] = useState(FIRST_PAGE_SIZE);
  const fetchWithFallback = useOfflineFallback(
    `${replica.keyPrefix}awards/`,
    MAX_STORED_TENDER_COUNT,
  );
  const params = { companyId: company.id, controlNumber };
  const bid = useBidStore(controlNumber);
  const awards = useQuery({
    queryKey: [listItemAwardsEndpoint.path, params, resultVersion],
    queryFn: () =>
      fetchWithFallback(controlNumber, () =>
        api.call(listItemAwardsEndpoint, { params }),
      ),
  });

  if (!awards.data || !bid.data) {
    if (!awards.error && !bid.error) return <Skeleton cardCount={1} />;
    return (
      <Notice
        message="Não foi possível carregar os itens."
        action={{
          label: 'Tentar de novo',
          onPress: () => void Promise.all([awards.refetch(), bid.refetch()]),
        }}
      />
    );
  }

  const results = listItemResults(
    awards.data.items,
    bid.data.lines,
    company.cnpj,
  );
  return (
    <>
      {results.slice(0, shownCount).map((result) => (
        <ItemResultRow key={result.award.itemNumber} result={result} />
      ))}
      {results.length > shownCount && (
        <Button
          variant="text"
          label={`Mostrar mais (${formatNumber(results.length - shownCount)})`}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </>
  );
});
