import type { PlanStatus } from '@tender-finder/domain/billing';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../platform/navigation';
import { ListRow } from '../../ui';
import { useEntitlement } from './use-entitlement';

const STATUS_DESCRIPTIONS: Record<PlanStatus, string> = {
  active: 'Ativa',
  grace: 'Pagamento recusado pela loja',
  expired: 'Vencida',
  none: 'Plano gratuito',
};

export function SubscriptionRow(): ReactElement {
  const { status } = useEntitlement();
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={CreditCard}
      title="Assinatura"
      description={status && STATUS_DESCRIPTIONS[status]}
      onPress={() => navigation.navigate('Subscription')}
    />
  );
}
