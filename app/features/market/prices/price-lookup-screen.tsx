import { toSentenceCase } from '@tender-finder/domain/tenders';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../platform/navigation';
import { Chip, EmptyState, QueryContent, Row, Screen, Text } from '../../../ui';
import { PaidGate } from '../../billing';
import { ProductSearch } from '../product-search';
import { parseUf, StateChip } from '../state-chip';
import { EvidenceContent } from './evidence-content';
import { SimilarPurchases } from './similar-purchases';
import { UnitChips } from './unit-chips';
import { buildLookupItem, usePriceEvidence } from './use-price-evidence';

const TITLE = 'Consultar preços';

function LookupResult({
  navigation,
  route: { params = {} },
}: ScreenProps<'PriceLookup'>): ReactElement {
  const { q = '' } = params;
  const uf = parseUf(params.uf);
  const item = buildLookupItem(q, params.unit);
  const query = usePriceEvidence(item, uf);
  return (
    <>
      <Row wrap>
        <StateChip
          uf={uf}
          onChange={(value) => navigation.setParams({ uf: value })}
        />
        <Chip
          label="Quem vence"
          onPress={() => navigation.navigate('Competitors', { q, uf })}
        />
      </Row>
      <QueryContent query={query}>
        {(evidence) => (
          <>
            {item.catalogCode ? (
              <Text variant="strong">
                {toSentenceCase(evidence.description) ||
                  'Código sem descrição no nosso catálogo'}
              </Text>
            ) : null}
            <UnitChips
              evidence={evidence}
              onChange={(unit) => navigation.setParams({ unit })}
            />
            <EvidenceContent evidence={evidence} />
            {evidence.status === 'not_enough_data' && !item.catalogCode && (
              <SimilarPurchases product={q} uf={uf} evidence={evidence} />
            )}
          </>
        )}
      </QueryContent>
    </>
  );
}

export function PriceLookupScreen(
  props: ScreenProps<'PriceLookup'>,
): ReactElement {
  const query = props.route.params?.q ?? '';
  return (
    <PaidGate feature="referencePrices" screenTitle={TITLE}>
      <Screen title={TITLE}>
        <ProductSearch
          query={query}
          onSearch={(q) => props.navigation.setParams({ q, unit: undefined })}
        />
        {query ? (
          <LookupResult {...props} />
        ) : (
          <EmptyState
            icon={Tags}
            title="Quanto o governo já pagou?"
            message="Digite o produto com a medida, como “detergente neutro 500 ml”, ou um código CATMAT."
          />
        )}
      </Screen>
    </PaidGate>
  );
}
