import { isPaidStatus, type PlanStatus } from '@tender-finder/domain/billing';
import { type ReactElement, useEffect, useState } from 'react';
import type { ScreenProps } from '../../platform/navigation';
import { useToast } from '../../ui';
import { useBilling } from './billing-context';
import { StorePaywall } from './store-paywall';
import { useEntitlement } from './use-entitlement';
import { WebPaywall } from './web-paywall';

const SUBSCRIBED_MESSAGE = 'Assinatura ativa';

/** The plan can also change from outside: on another device, or when a pending payment clears. */
function describeUnlock(
  initialStatus: PlanStatus | undefined,
  status: PlanStatus | undefined,
): string | undefined {
  if (!initialStatus || !status || isPaidStatus(initialStatus))
    return undefined;
  if (isPaidStatus(status)) return SUBSCRIBED_MESSAGE;
  return initialStatus === 'expired' && status === 'none'
    ? 'A empresa voltou ao plano gratuito'
    : undefined;
}

export function PaywallScreen({
  navigation,
  route,
}: ScreenProps<'Paywall'>): ReactElement {
  const { entitlementStore, purchaseStore } = useBilling();
  const { status } = useEntitlement();
  const showToast = useToast();
  const [initialStatus] = useState(status);
  const [hasSubscribed, setHasSubscribed] = useState(false);
  const closingMessage = hasSubscribed
    ? SUBSCRIBED_MESSAGE
    : describeUnlock(initialStatus, status);

  useEffect(() => void entitlementStore.refresh(), [entitlementStore]);
  useEffect(() => {
    if (!closingMessage) return;
    showToast(closingMessage);
    if (navigation.isFocused()) navigation.goBack();
  }, [closingMessage, navigation, showToast]);

  const reason = route.params?.reason;
  return purchaseStore ? (
    <StorePaywall
      reason={reason}
      purchaseStore={purchaseStore}
      onSubscribed={() => setHasSubscribed(true)}
    />
  ) : (
    <WebPaywall reason={reason} />
  );
}
