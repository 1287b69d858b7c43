import { bidResultEntity } from '@tender-finder/domain/bids';
import type { Row } from '@tender-finder/domain/sync';
import { useEntitlement } from '../../billing';
import { useCompany } from '../../companies';

/** Call it in an `observer`. Undefined before PNCP publishes a result, and without a subscription. */
export function useBidResult(
  cardId: string,
): Row<typeof bidResultEntity> | undefined {
  const { replica } = useCompany();
  return useEntitlement().isPaid
    ? replica.findRow(bidResultEntity, cardId)
    : undefined;
}
