import type { Decimal } from '@tender-finder/domain/numbers';
import {
  applyItemChoices,
  describeOwnItems,
  itemChoiceEntity,
  type ItemMatch,
  type Product,
  productEntity,
} from '@tender-finder/domain/products';
import type { Tender } from '@tender-finder/domain/tenders';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useEntitlement } from '../../billing';
import { useCompany } from '../../companies';
import { useMatchQueryOptions } from './use-match-query-options';

export interface OwnItem extends ItemMatch {
  product: Product | undefined;
  /** The product's cost, only where the units agree. */
  unitCost: Decimal | null;
}

export interface ItemMatches {
  /** By item number. Empty without a subscription. */
  ownItems: ReadonlyMap<number, OwnItem>;
  /** `14 de 212 itens são seus · R$ 38.200`, or null without an own item. */
  summary: string | null;
  isLoading: boolean;
}

/** The tender's items that the company sells. Call it inside an `observer`. */
export function useItemMatches({
  controlNumber,
  itemCount,
}: Pick<Tender, 'controlNumber' | 'itemCount'>): ItemMatches {
  const { replica } = useCompany();
  const { isPaid } = useEntitlement();
  const buildQueryOptions = useMatchQueryOptions();
  const { queryKey, queryFn } = buildQueryOptions(
    [controlNumber],
    controlNumber,
  );
  const { data, isLoading } = useQuery({
    // The matches change when the items arrive from the source.
    queryKey: [...queryKey, itemCount],
    queryFn,
    enabled: isPaid && Boolean(itemCount),
    placeholderData: keepPreviousData,
  });
  const matches = data?.find(
    (tender) => tender.controlNumber === controlNumber,
  )?.matches;
  const choices = replica.listRows(itemChoiceEntity);
  const products = replica.listRows(productEntity);

  const ownItems = useMemo(() => {
    if (!isPaid) return new Map<number, OwnItem>();
    const productsById = new Map(products.map((row) => [row.id, row]));
    const ownMatches = applyItemChoices(
      { controlNumber, matches: matches ?? [] },
      choices,
    );
    return new Map(
      ownMatches.map((match) => {
        const product = productsById.get(match.productId ?? '');
        const unitCost = match.hasSameUnit ? (product?.unitCost ?? null) : null;
        return [match.itemNumber, { ...match, product, unitCost }];
      }),
    );
  }, [isPaid, matches, choices, products, controlNumber]);
  const summary = describeOwnItems([...ownItems.values()], itemCount ?? 0);
  return { ownItems, summary, isLoading };
}
