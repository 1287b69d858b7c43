import {
  formatBuyerAndPlace,
  type Tender,
} from '@tender-finder/domain/tenders';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../platform/navigation';
import { InlineButton } from '../../../ui';

export function BuyerLink({ tender }: { tender: Tender }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <InlineButton
      label={formatBuyerAndPlace(tender)}
      trailingIcon={ChevronRight}
      onPress={() =>
        navigation.navigate('Buyer', { buyerCnpj: tender.buyerCnpj })
      }
    />
  );
}
