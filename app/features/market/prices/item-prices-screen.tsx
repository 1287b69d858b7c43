import { formatUnitPrice } from '@tender-finder/domain/numbers';
import {
  formatUnit,
  type TenderItem,
  toSentenceCase,
} from '@tender-finder/domain/tenders';
import { truncateText } from '@tender-finder/domain/text';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../platform/navigation';
import { Chip, Notice, QueryContent, Row, Screen } from '../../../ui';
import { PaidGate } from '../../billing';
import { useTender } from '../../tenders';
import { PageHeading } from '../page-content';
import { parseUf, StateChip } from '../state-chip';
import { EvidenceContent } from './evidence-content';
import { toEstimateMarker } from './price-range-bar';
import { usePriceEvidence } from './use-price-evidence';
import { toPricedItem } from './use-reference-prices';

const TITLE = 'Preço de referência';

const LOOKUP_QUERY_LENGTH = 80;

function describeItem({ number, unit, estUnitValue }: TenderItem): string {
  const estimate = estUnitValue && `estimado ${formatUnitPrice(estUnitValue)}`;
  return [`Item ${number}`, formatUnit(unit), estimate]
    .filter(Boolean)
    .join(' · ');
}

function ItemEvidence({
  navigation,
  route: { params },
  item,
}: ScreenProps<'ItemPrices'> & { item: TenderItem }): ReactElement {
  const uf = parseUf(params.uf);
  const query = usePriceEvidence(toPricedItem(item), uf);
  return (
    <>
      <PageHeading
        title={toSentenceCase(item.description)}
        caption={describeItem(item)}
      />
      <Row wrap>
        <StateChip
          uf={uf}
          onChange={(value) => navigation.setParams({ uf: value })}
        />
        <Chip
          label="Quem vence este item"
          onPress={() => navigation.navigate('Competitors', params)}
        />
        <Chip
          label="Consultar com outras palavras"
          onPress={() =>
            navigation.navigate('PriceLookup', {
              q: truncateText(item.description, LOOKUP_QUERY_LENGTH),
              uf,
            })
          }
        />
      </Row>
      <QueryContent query={query}>
        {(evidence) => (
          <EvidenceContent
            evidence={evidence}
            marker={toEstimateMarker(item.estUnitValue)}
          />
        )}
      </QueryContent>
    </>
  );
}

export function ItemPricesScreen(
  props: ScreenProps<'ItemPrices'>,
): ReactElement {
  const { controlNumber, itemNumber } = props.route.params;
  const tenderQuery = useTender(controlNumber);
  return (
    <PaidGate feature="referencePrices" screenTitle={TITLE}>
      <Screen title={TITLE}>
        <QueryContent query={tenderQuery}>
          {({ items }) => {
            const item = items.find(
              ({ number }) => String(number) === itemNumber,
            );
            return item ? (
              <ItemEvidence {...props} item={item} />
            ) : (
              <Notice message="Este item não está na licitação." />
            );
          }}
        </QueryContent>
      </Screen>
    </PaidGate>
  );
}
