import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../platform/navigation';
import { BidGate } from '../bid-gate';
import { ItemChoice } from './item-choice';

export function ItemChoiceScreen({
  navigation,
  route: { params },
}: ScreenProps<'BidItems'>): ReactElement {
  return (
    <BidGate title="Escolher itens" controlNumber={params.controlNumber}>
      {(store) => (
        <ItemChoice
          store={store}
          onSaved={() => navigation.popTo('BidSheet', params)}
        />
      )}
    </BidGate>
  );
}
