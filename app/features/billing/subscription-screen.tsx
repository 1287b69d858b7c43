import {
  PLAN_NAMES,
  STORES,
  type Subscription,
} from '@tender-finder/domain/billing';
import { formatDate, toBrasiliaDate } from '@tender-finder/domain/time';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect } from 'react';
import { useAppNavigation } from '../../platform/navigation';
import {
  Button,
  Card,
  ErrorState,
  Notice,
  Row,
  Screen,
  Skeleton,
  Tag,
  Text,
  type Tone,
  useOpenUrl,
} from '../../ui';
import { useBilling } from './billing-context';
import { FreePlanUsage } from './free-plan-usage';
import { UNCONFIRMED_PURCHASE_MESSAGE } from './purchase-messages';
import { useEntitlement } from './use-entitlement';
import { useManagementUrl } from './use-management-url';

const STATUS_TAGS: Record<
  Subscription['status'],
  { label: string; tone: Tone }
> = {
  active: { label: 'Ativa', tone: 'success' },
  grace: { label: 'Pagamento recusado', tone: 'warning' },
  expired: { label: 'Vencida', tone: 'danger' },
};

function describeTerm({
  status,
  expiresAt,
  willRenew,
  store,
}: Subscription): string {
  const date = formatDate(toBrasiliaDate(expiresAt));
  const { locationPhrase } = STORES[store];
  if (status === 'expired') return `Venceu em ${date}.`;
  if (status === 'grace')
    return `Atualize a forma de pagamento ${locationPhrase} até ${date} para não perder o acesso.`;
  return willRenew
    ? `Renova em ${date} ${locationPhrase}.`
    : `Vale até ${date} e não será renovada.`;
}

const SubscriptionCard = observer(function SubscriptionCard({
  subscription,
}: {
  subscription: Subscription;
}) {
  const managementUrl = useManagementUrl();
  const openUrl = useOpenUrl();
  return (
    <Card>
      <Row justify="space-between" wrap>
        <Text variant="title">
          Plano {PLAN_NAMES[subscription.plan].toLowerCase()}
        </Text>
        <Tag {...STATUS_TAGS[subscription.status]} />
      </Row>
      <Text color="muted">{describeTerm(subscription)}</Text>
      {managementUrl && (
        <Button
          variant="secondary"
          label="Gerenciar ou cancelar"
          onPress={() => openUrl(managementUrl)}
        />
      )}
    </Card>
  );
});

function CompanyPlanCard({ isPaid }: { isPaid: boolean }): ReactElement {
  return (
    <Card>
      <Text variant="title">
        {isPaid ? 'Empresa com assinatura' : 'Sem assinatura'}
      </Text>
      <Text color="muted">
        {isPaid
          ? 'Um administrador já assina, e o plano vale para toda a equipe.'
          : 'A busca e os detalhes das licitações são gratuitos. A assinatura libera todo o resto.'}
      </Text>
    </Card>
  );
}

export const SubscriptionScreen = observer(function SubscriptionScreen() {
  const { entitlementStore, purchaseStore } = useBilling();
  const { isPaid } = useEntitlement();
  const navigation = useAppNavigation();
  useEffect(() => void entitlementStore.refresh(), [entitlementStore]);

  const { entitlements, error } = entitlementStore;
  if (!entitlements) {
    return (
      <Screen title="Assinatura">
        {error ? (
          <ErrorState
            error={error}
            onRetry={() => void entitlementStore.refresh()}
          />
        ) : (
          <Skeleton />
        )}
      </Screen>
    );
  }

  const { subscription } = entitlements;
  const isSubscriber =
    subscription !== null && subscription.status !== 'expired';
  return (
    <Screen
      title="Assinatura"
      footer={
        <Button
          label={isSubscriber ? 'Mudar de plano' : 'Ver planos'}
          onPress={() => navigation.navigate('Paywall')}
        />
      }
    >
      {purchaseStore?.hasUnconfirmedPurchase && (
        <Notice tone="warning" message={UNCONFIRMED_PURCHASE_MESSAGE} />
      )}
      {(isPaid ? !isSubscriber : !subscription) && (
        <CompanyPlanCard isPaid={isPaid} />
      )}
      {subscription && <SubscriptionCard subscription={subscription} />}
      {isSubscriber && (
        <Notice message="Sua assinatura vale para todas as empresas que você administra e para as equipes delas." />
      )}
      {!isPaid && <FreePlanUsage />}
    </Screen>
  );
});
