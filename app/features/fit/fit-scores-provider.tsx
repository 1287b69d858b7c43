import {
  type FitScore,
  listFitScoresEndpoint,
} from '@tender-finder/domain/fit';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useMemo,
} from 'react';
import { useApi } from '../../platform/api/use-api';
import { useEntitlement } from '../billing';
import { useFitQueryOptions } from './use-fit-query-options';

const SEARCH_PAGE_SIZE = 20;

type ScoresByNumber = Record<string, FitScore | undefined>;

export const FitScoresContext = createContext<{
  isLocked: boolean;
  scoresByNumber: ScoresByNumber;
}>({
  isLocked: false,
  scoresByNumber: {},
});

function combineBatches(
  queries: UseQueryResult<{ items: FitScore[] }>[],
): ScoresByNumber {
  return Object.fromEntries(
    queries
      .flatMap(({ data }) => data?.items ?? [])
      .map((score) => [score.controlNumber, score]),
  );
}

interface FitScoresProviderProps {
  /** Names the device's copy of the scores, which shows offline. */
  listName: string;
  /** Append new tenders at the end, so that the earlier batches stay cached. */
  controlNumbers: readonly string[];
  batchSize?: number;
  children: ReactNode;
}

/** Loads the scores of a list, so that each badge in it only reads a context. */
export function FitScoresProvider({
  listName,
  controlNumbers,
  batchSize = SEARCH_PAGE_SIZE,
  children,
}: FitScoresProviderProps): ReactElement {
  const api = useApi();
  const { status, isPaid } = useEntitlement();
  const buildQueryOptions = useFitQueryOptions();
  const batchCount = isPaid ? Math.ceil(controlNumbers.length / batchSize) : 0;

  const scoresByNumber = useQueries({
    queries: Array.from({ length: batchCount }, (_, index) => {
      const body = {
        controlNumbers: controlNumbers.slice(
          index * batchSize,
          (index + 1) * batchSize,
        ),
      };
      return buildQueryOptions({
        key: [listFitScoresEndpoint.path, body],
        storageKey: `${listName}/${index}`,
        fetchValue: (companyId) =>
          api.call(listFitScoresEndpoint, { params: { companyId }, body }),
      });
    }),
    combine: combineBatches,
  });
  const isLocked = status !== undefined && !isPaid;
  const value = useMemo(
    () => ({ isLocked, scoresByNumber }),
    [isLocked, scoresByNumber],
  );
  return <FitScoresContext value={value}>{children}</FitScoresContext>;
}
