import Check from 'lucide-react-native/icons/check';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import {
  Button,
  Column,
  Icon,
  Notice,
  Row,
  Screen,
  ScreenBannerContext,
  Text,
  useOpenUrl,
} from '../../ui';
import { LegalLinks } from '../accounts';
import { useCompanies } from '../companies';
import { useSync } from '../sync';
import { useBilling } from './billing-context';
import { FreePlanUsage } from './free-plan-usage';
import { listPaywalledEntries } from './parked-writes';
import { getPaywallHeadline, type PaywallReason } from './paywall-reasons';
import { useEntitlement } from './use-entitlement';
import { useManagementUrl } from './use-management-url';

const PAYWALL_MAX_WIDTH = 560;

const BENEFITS = [
  'Funil, cofre e alertas sem limite',
  'Nota de aderência em cada licitação',
  'Preços de referência e concorrentes',
  'Planilha de preços, proposta e resultado por item',
  'Declarações prontas e widgets',
  'Vale para toda a equipe, no celular e na web',
];

export interface PaywallProps {
  reason: PaywallReason | undefined;
}

interface PaywallLayoutProps extends PaywallProps {
  /** The plans. */
  children: ReactNode;
  footer?: ReactNode;
}

export const PaywallLayout = observer(function PaywallLayout({
  reason,
  children,
  footer,
}: PaywallLayoutProps) {
  const { entitlementStore } = useBilling();
  const { isReadOnly } = useEntitlement();
  const companyId = useCompanies().current?.id;
  const replica = useSync().replicas.find(
    ({ scope }) => scope.id === companyId,
  );
  const managementUrl = useManagementUrl();
  const openUrl = useOpenUrl();
  const { title, message } = getPaywallHeadline(
    isReadOnly ? 'expired' : reason,
  );

  return (
    // The paywall is itself the answer to the read-only and not-synced banners.
    <ScreenBannerContext value={null}>
      <Screen title="Planos" maxWidth={PAYWALL_MAX_WIDTH} footer={footer}>
        <Column gap={4}>
          <Text variant="display" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text color="muted">{message}</Text>
        </Column>
        {entitlementStore.isStale && (
          <Notice
            tone="warning"
            message="Não conseguimos conferir seu plano há mais de 3 dias. Se você já assina, basta conectar-se à internet."
          />
        )}
        {replica && listPaywalledEntries(replica).length > 0 && (
          <Notice
            tone="primary"
            message="Sua alteração ficou guardada neste aparelho e será salva quando a assinatura estiver ativa."
          />
        )}
        <Column gap={6}>
          {BENEFITS.map((benefit) => (
            <Row key={benefit}>
              <Icon source={Check} size={18} color="primary" />
              <Text>{benefit}</Text>
            </Row>
          ))}
        </Column>
        {children}
        {isReadOnly && <FreePlanUsage />}
        <Text variant="caption" color="muted">
          O valor é cobrado na sua conta da loja de aplicativos. A assinatura se
          renova automaticamente, pelo mesmo período e preço, a menos que você
          cancele na loja até 24 horas antes do vencimento. Ao cancelar, o
          acesso continua até o fim do período pago.
        </Text>
        <Row gap={0} justify="center" wrap>
          {managementUrl && (
            <Button
              variant="text"
              label="Gerenciar ou cancelar"
              onPress={() => openUrl(managementUrl)}
            />
          )}
          <LegalLinks />
        </Row>
      </Screen>
    </ScreenBannerContext>
  );
});
