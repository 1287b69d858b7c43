import {
  applyItemChoices,
  describeOwnItems,
  itemChoiceEntity,
  MAX_MATCHED_TENDER_COUNT,
  type TenderItemMatches,
} from '@tender-finder/domain/products';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import { createContext, type ReactNode, use, useCallback } from 'react';
import { useEntitlement } from '../../billing';
import { useCompany } from '../../companies';
import { useMatchQueryOptions } from './use-match-query-options';

/** Bounds the requests that opening a very large funnel sends. */
const MAX_SUMMARIZED_COUNT = 500;

type SummariesByNumber = Record<string, string | null | undefined>;

const SummariesContext = createContext<SummariesByNumber>({});

/** `14 de 212 itens são seus · R$ 38.200`, from the enclosing `OwnItemsProvider`. */
export function useOwnItemsSummary(controlNumber: string): string | null {
  return use(SummariesContext)[controlNumber] ?? null;
}

interface OwnItemsProviderProps {
  /** Append new tenders at the end, so that the earlier batches stay cached. */
  controlNumbers: string[];
  children: ReactNode;
}

/** Loads the matches of many tenders in batches, so that each card only reads a context. */
export const OwnItemsProvider = observer(function OwnItemsProvider({
  controlNumbers,
  children,
}: OwnItemsProviderProps) {
  const buildQueryOptions = useMatchQueryOptions();
  const choices = useCompany().replica.listRows(itemChoiceEntity);
  const latestNumbers = controlNumbers.slice(-MAX_SUMMARIZED_COUNT);
  const tenderCount = useEntitlement().isPaid ? latestNumbers.length : 0;
  const queries = [];
  for (let index = 0; index < tenderCount; index += MAX_MATCHED_TENDER_COUNT) {
    const batch = latestNumbers.slice(index, index + MAX_MATCHED_TENDER_COUNT);
    queries.push(buildQueryOptions(batch, `batch/${index}`));
  }

  // The query library keeps the identity of an equal result, so unchanged text renders no card.
  const combine = useCallback(
    (results: UseQueryResult<TenderItemMatches[]>[]): SummariesByNumber =>
      Object.fromEntries(
        results
          .flatMap(({ data }) => data ?? [])
          .map((tender) => [
            tender.controlNumber,
            describeOwnItems(
              applyItemChoices(tender, choices),
              tender.itemCount,
            ),
          ]),
      ),
    [choices],
  );
  const summaries = useQueries({ queries, combine });
  return <SummariesContext value={summaries}>{children}</SummariesContext>;
});
