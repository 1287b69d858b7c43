import { cardEntity, isCardActive } from '@tender-finder/domain/funnel';
import { observer } from 'mobx-react-lite';
import { type Replica, useSync } from '../sync';
import { usePinnedTenders } from '../tenders';

const MAX_PREFETCHED_TENDER_COUNT = 500;

const CompanyPrefetch = observer(function CompanyPrefetch({
  replica,
}: {
  replica: Replica;
}) {
  // Rows are listed oldest first.
  const cards = [...replica.listRows(cardEntity)].reverse();
  const pinnedCards = [
    ...cards.filter(isCardActive),
    ...cards.filter((card) => !isCardActive(card)),
  ].slice(0, MAX_PREFETCHED_TENDER_COUNT);
  usePinnedTenders(replica.scope.id, pinnedCards);
  return null;
});

/** Keeps the tracked tenders readable offline, whichever screen is open. */
export const TrackedTenderPrefetch = observer(function TrackedTenderPrefetch() {
  return useSync()
    .replicas.filter(
      ({ scope, isLoaded }) => scope.kind === 'company' && isLoaded,
    )
    .map((replica) => (
      <CompanyPrefetch key={replica.scope.id} replica={replica} />
    ));
});
