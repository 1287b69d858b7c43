import {
  findPurchaseRestriction,
  formatPlanPeriod,
  isPaidStatus,
  type Plan,
  PLAN_NAMES,
} from '@tender-finder/domain/billing';
import { useMutation, useQuery } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { getUserMessage } from '../../platform/api/errors';
import { Button, Notice, QueryContent, Text } from '../../ui';
import { useCompanies } from '../companies';
import { useBilling } from './billing-context';
import { PaywallLayout, type PaywallProps } from './paywall-layout';
import { PlanPicker } from './plan-picker';
import {
  PURCHASE_OUTCOME_MESSAGES,
  PURCHASE_RESTRICTION_MESSAGES,
  UNCONFIRMED_PURCHASE_MESSAGE,
} from './purchase-messages';
import type { PurchaseOutcome, PurchaseStore } from './purchase-store';

interface StorePaywallProps extends PaywallProps {
  purchaseStore: PurchaseStore;
  onSubscribed: () => void;
}

export const StorePaywall = observer(function StorePaywall({
  reason,
  purchaseStore,
  onSubscribed,
}: StorePaywallProps) {
  const { billing, hasUnconfirmedPurchase } = purchaseStore;
  const { entitlements } = useBilling().entitlementStore;
  const role = useCompanies().current?.role;
  const [chosenPlan, setChosenPlan] = useState<Plan>('m12');
  const offers = useQuery({
    queryKey: ['planOffers'],
    queryFn: () => billing.listOffers(),
  });
  const operation = useMutation({
    mutationFn: (plan: Plan | 'restore'): Promise<PurchaseOutcome> =>
      plan === 'restore'
        ? purchaseStore.restorePurchases()
        : purchaseStore.purchasePlan(plan),
    onSuccess(outcome) {
      if (outcome === 'subscribed') onSubscribed();
    },
  });

  const subscription = entitlements?.subscription;
  const currentPlan =
    subscription && isPaidStatus(subscription.status)
      ? subscription.plan
      : undefined;
  const offer =
    offers.data?.find(({ plan }) => plan === chosenPlan) ?? offers.data?.[0];
  const restriction =
    offers.data?.length === 0
      ? 'store_unavailable'
      : entitlements &&
        findPurchaseRestriction(entitlements, billing.store, role);
  const isRestoring = operation.isPending && operation.variables === 'restore';
  const statusMessage = hasUnconfirmedPurchase
    ? UNCONFIRMED_PURCHASE_MESSAGE
    : operation.data && PURCHASE_OUTCOME_MESSAGES[operation.data];

  const footer = (
    <>
      {operation.error && (
        <Notice tone="danger" message={getUserMessage(operation.error)} />
      )}
      <Notice tone="warning" message={statusMessage} />
      {restriction && (
        <Notice
          tone="warning"
          message={PURCHASE_RESTRICTION_MESSAGES[restriction]}
        />
      )}
      {!restriction && offer && (
        <>
          <Button
            label={`${currentPlan ? 'Mudar para o' : 'Assinar'} plano ${PLAN_NAMES[offer.plan].toLowerCase()}`}
            isLoading={operation.isPending && !isRestoring}
            isDisabled={
              !entitlements ||
              isRestoring ||
              hasUnconfirmedPurchase ||
              offer.plan === currentPlan
            }
            onPress={() => operation.mutate(offer.plan)}
          />
          <Text variant="caption" color="muted" align="center">
            {offer.displayPrice} a cada {formatPlanPeriod(offer.plan)}, com
            renovação automática.
          </Text>
        </>
      )}
    </>
  );

  return (
    <PaywallLayout reason={reason} footer={footer}>
      <QueryContent query={offers}>
        {(data) => (
          <PlanPicker
            offers={data}
            selectedPlan={offer?.plan}
            currentPlan={currentPlan}
            onSelect={setChosenPlan}
          />
        )}
      </QueryContent>
      <Button
        variant="text"
        label="Restaurar compras"
        isLoading={isRestoring}
        isDisabled={operation.isPending}
        onPress={() => operation.mutate('restore')}
      />
    </PaywallLayout>
  );
});
