import type { ReactElement } from 'react';
import type { ScreenProps } from '../../platform/navigation';
import { Notice, Screen, Text } from '../../ui';
import { PAYWALL_REASONS } from './paywall-reasons';

export function PaywallScreen({ route }: ScreenProps<'Paywall'>): ReactElement {
  const reason = route.params?.reason;
  return (
    <Screen title="Planos">
      {reason && <Text>{PAYWALL_REASONS[reason].message}</Text>}
      <Notice message="As compras estão indisponíveis no momento." />
    </Screen>
  );
}
