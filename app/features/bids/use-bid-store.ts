import { useMemo } from 'react';
import { useCompany } from '../companies';
import { type TenderQuery, useTender } from '../tenders';
import { BidStore } from './bid-store';

type BidQuery = Omit<TenderQuery, 'data'> & { data: BidStore | undefined };

/** `data` is undefined until the tender and its items are loaded. */
export function useBidStore(controlNumber: string): BidQuery {
  const { replica } = useCompany();
  const query = useTender(controlNumber);
  const tender = query.data;
  const store = useMemo(
    () =>
      tender && tender.itemCount !== null
        ? new BidStore(replica, tender)
        : undefined,
    [replica, tender],
  );
  return { ...query, data: store };
}
