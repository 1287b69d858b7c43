import type { PaidFeature } from '@tender-finder/domain/billing';
import Lock from 'lucide-react-native/icons/lock';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../platform/navigation';
import {
  Button,
  Card,
  EmptyState,
  ErrorState,
  Icon,
  Row,
  Screen,
  Skeleton,
  Text,
} from '../../ui';
import { useBilling } from './billing-context';
import { PAYWALL_REASONS } from './paywall-reasons';
import { useEntitlement } from './use-entitlement';

const LockedFeature = observer(function LockedFeature({
  feature,
  isScreen,
}: {
  feature: PaidFeature;
  isScreen?: boolean;
}) {
  const { entitlementStore } = useBilling();
  const { status } = useEntitlement();
  const navigation = useAppNavigation();
  const { title, message } = PAYWALL_REASONS[feature];
  const action = {
    label: 'Ver planos',
    onPress: () => navigation.navigate('Paywall', { reason: feature }),
  };

  if (status === undefined && entitlementStore.error)
    return (
      <ErrorState
        error={entitlementStore.error}
        onRetry={() => void entitlementStore.refresh()}
      />
    );
  if (!entitlementStore.entitlements) return <Skeleton cardCount={1} />;
  if (isScreen)
    return (
      <EmptyState
        icon={Lock}
        title="Recurso da assinatura"
        message={message}
        action={action}
      />
    );
  return (
    <Card>
      <Row>
        <Icon source={Lock} size={18} color="primary" />
        <Text variant="strong">{title}</Text>
      </Row>
      <Text color="muted">{message}</Text>
      <Button variant="secondary" {...action} />
    </Card>
  );
});

interface PaidGateProps {
  feature: PaidFeature;
  /** Set it when `children` is a whole screen instead of a section. */
  screenTitle?: string;
  children: ReactNode;
}

/** Mounts `children` for a paid company, and offers the paywall to any other. */
export function PaidGate({
  feature,
  screenTitle,
  children,
}: PaidGateProps): ReactNode {
  const { isPaid } = useEntitlement();
  if (isPaid) return children;
  if (screenTitle === undefined) return <LockedFeature feature={feature} />;
  return (
    <Screen title={screenTitle}>
      <LockedFeature feature={feature} isScreen />
    </Screen>
  );
}
