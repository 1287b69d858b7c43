import { listCatalogEntriesEndpoint } from '@tender-finder/domain/catalog';
import {
  getPriceEvidenceEndpoint,
  type PricedItem,
  type PriceEvidence,
} from '@tender-finder/domain/market';
import type { Uf } from '@tender-finder/domain/places';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApiClient } from '../../../platform/api/api-client';
import { useApi } from '../../../platform/api/use-api';
import { useCompany } from '../../companies';
import { parseCatalogCode } from '../product-search';

export type DescribedEvidence = PriceEvidence & { description: string };

/** `query` is a product's name or a catalogue code. */
export function buildLookupItem(
  query: string,
  unit: string | undefined,
): PricedItem {
  const catalogCode = parseCatalogCode(query);
  return { description: catalogCode ? '' : query, catalogCode, unit };
}

/** A code on its own stands for its description in the catalogue. */
async function resolveDescription(
  api: ApiClient,
  { description, catalogCode }: PricedItem,
): Promise<string> {
  if (description || !catalogCode) return description;
  const { items } = await api.call(listCatalogEntriesEndpoint, {
    query: { codes: [catalogCode] },
  });
  return items[0]?.description ?? '';
}

export function usePriceEvidence(
  item: PricedItem,
  uf?: Uf,
): UseQueryResult<DescribedEvidence> {
  const api = useApi();
  const params = { companyId: useCompany().company.id };
  return useQuery({
    queryKey: [getPriceEvidenceEndpoint.path, params, item, uf],
    async queryFn() {
      const description = await resolveDescription(api, item);
      const body = { item: { ...item, description }, uf };
      const evidence = await api.call(getPriceEvidenceEndpoint, {
        params,
        body,
      });
      return { ...evidence, description };
    },
  });
}
