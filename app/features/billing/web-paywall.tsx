import {
  formatPlanPeriod,
  PLAN_NAMES,
  planSchema,
  STORES,
} from '@tender-finder/domain/billing';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { observer } from 'mobx-react-lite';
import {
  Button,
  Card,
  Icon,
  ListCard,
  ListRow,
  Notice,
  Row,
  Text,
  useOpenUrl,
} from '../../ui';
import { useUser } from '../accounts';
import { useBilling } from './billing-context';
import { PaywallLayout, type PaywallProps } from './paywall-layout';
import { PURCHASE_RESTRICTION_MESSAGES } from './purchase-messages';

/** A browser cannot buy: it shows the plans and sends the buyer to the phone app. */
export const WebPaywall = observer(function WebPaywall({
  reason,
}: PaywallProps) {
  const stores = useBilling().entitlementStore.entitlements?.availableStores;
  const { email } = useUser();
  const openUrl = useOpenUrl();
  return (
    <PaywallLayout reason={reason}>
      <ListCard>
        {planSchema.options.map((plan) => (
          <ListRow
            key={plan}
            title={PLAN_NAMES[plan]}
            trailing={
              <Text variant="caption" color="muted">
                Cobrado a cada {formatPlanPeriod(plan)}
              </Text>
            }
          />
        ))}
      </ListCard>
      {stores?.length === 0 ? (
        <Notice
          tone="warning"
          message={PURCHASE_RESTRICTION_MESSAGES.store_unavailable}
        />
      ) : (
        <Card>
          <Row>
            <Icon source={Smartphone} color="primary" />
            <Text variant="strong">Assine pelo aplicativo</Text>
          </Row>
          <Text color="muted">
            No celular, entre com {email} e abra Mais › Assinatura para ver os
            preços. A mesma assinatura vale aqui na web.
          </Text>
          {stores?.map(({ name, listingUrl }) => (
            <Button
              key={name}
              variant="secondary"
              label={`Baixar ${STORES[name].locationPhrase}`}
              onPress={() => openUrl(listingUrl)}
            />
          ))}
        </Card>
      )}
    </PaywallLayout>
  );
});
