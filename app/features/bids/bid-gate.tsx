import Columns3 from 'lucide-react-native/icons/columns-3';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../platform/navigation';
import { EmptyState, QueryContent, Screen } from '../../ui';
import { PaidGate, useEntitlement } from '../billing';
import type { BidStore } from './bid-store';
import { useBidStore } from './use-bid-store';

interface BidGateProps {
  title: string;
  controlNumber: string;
  /** A whole screen. */
  children: (store: BidStore) => ReactNode;
}

const TrackedBid = observer(function TrackedBid({
  title,
  controlNumber,
  children,
}: BidGateProps) {
  const navigation = useAppNavigation();
  const query = useBidStore(controlNumber);
  if (query.data?.cardId) return children(query.data);
  return (
    <Screen title={title}>
      <QueryContent query={query}>
        {() => (
          <EmptyState
            icon={Columns3}
            title="Esta licitação não está no funil"
            message="Acompanhe a licitação para montar a planilha de preços."
            action={{
              label: 'Ver licitação',
              onPress: () =>
                navigation.navigate('TenderDetail', { controlNumber }),
            }}
          />
        )}
      </QueryContent>
    </Screen>
  );
});

/** Mounts a screen for a subscriber's tracked tender. A lapsed subscriber may still read it. */
export const BidGate = observer(function BidGate(props: BidGateProps) {
  const { isReadOnly } = useEntitlement();
  if (isReadOnly) return <TrackedBid {...props} />;
  return (
    <PaidGate feature="bids" screenTitle={props.title}>
      <TrackedBid {...props} />
    </PaidGate>
  );
});
