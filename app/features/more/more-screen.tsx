import Bell from 'lucide-react-native/icons/bell';
import Building2 from 'lucide-react-native/icons/building-2';
import Calculator from 'lucide-react-native/icons/calculator';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Package from 'lucide-react-native/icons/package';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../platform/navigation';
import {
  Column,
  IconButton,
  ListCard,
  ListRow,
  Row,
  Screen,
  Section,
  useIsWide,
} from '../../ui';
import { EmailConfirmationNotice, SignOutRow } from '../accounts';
import { SubscriptionRow } from '../billing';
import { CompanySwitcher, useCompanies } from '../companies';
import { MarketSection } from '../market';
import { InvitationsNotice } from '../teams';

const WIDE_MAX_WIDTH = 1000;

const MonitoringSection = observer(function MonitoringSection() {
  const hasSeveralCompanies = useCompanies().companies.length > 1;
  const navigation = useAppNavigation();
  return (
    <Section title="Dia a dia">
      <ListCard>
        <ListRow
          icon={Bell}
          title="Alertas"
          description="Licitações novas, adiadas e alteradas"
          onPress={() => navigation.navigate('Alerts')}
        />
        {hasSeveralCompanies && (
          <ListRow
            icon={LayoutDashboard}
            title="Todas as empresas"
            description="Prazos, documentos e alertas juntos"
            onPress={() => navigation.navigate('Overview')}
          />
        )}
      </ListCard>
    </Section>
  );
});

function ProposalSection(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Section title="Preparar a proposta">
      <ListCard>
        <ListRow
          icon={Package}
          title="Meus produtos"
          description="Sua lista, com unidades e custos"
          onPress={() => navigation.navigate('Products')}
        />
        <ListRow
          icon={Calculator}
          title="Calculadora"
          description="Preço, lucro e o menor lance sem prejuízo"
          onPress={() => navigation.navigate('Calculator')}
        />
        <ListRow
          icon={ListChecks}
          title="Checklist de habilitação"
          description="O que está em dia e o que falta"
          onPress={() => navigation.navigate('Checklist')}
        />
        <ListRow
          icon={FilePenLine}
          title="Declarações"
          description="Preenchidas e prontas para assinar"
          onPress={() => navigation.navigate('Declarations')}
        />
      </ListCard>
    </Section>
  );
}

function CompanySection(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Section title="Empresa">
      <ListCard>
        <ListRow
          icon={Building2}
          title="Perfil da empresa"
          description="O que você vende, regiões e faixa de valor"
          onPress={() => navigation.navigate('CompanyProfile')}
        />
        <ListRow
          icon={Users}
          title="Equipe"
          description="Membros e convites"
          onPress={() => navigation.navigate('Team')}
        />
      </ListCard>
    </Section>
  );
}

export function MoreScreen(): ReactElement {
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const Sections = isWide ? Row : Column;
  const openSettings = (): void => navigation.navigate('Settings');
  return (
    <Screen
      title="Mais"
      overline={<CompanySwitcher />}
      actions={
        <IconButton
          icon={Settings}
          label="Abrir configurações"
          onPress={openSettings}
        />
      }
      maxWidth={isWide ? WIDE_MAX_WIDTH : undefined}
    >
      <EmailConfirmationNotice />
      <InvitationsNotice />
      <Sections gap={16} align="stretch">
        <Column gap={16} grow={isWide}>
          <MonitoringSection />
          <MarketSection />
          <ProposalSection />
        </Column>
        <Column gap={16} grow={isWide}>
          <CompanySection />
          <Section title="Conta">
            <ListCard>
              <SubscriptionRow />
              <ListRow
                icon={Settings}
                title="Configurações"
                description="Notificações, segurança e privacidade"
                onPress={openSettings}
              />
              <SignOutRow />
            </ListCard>
          </Section>
        </Column>
      </Sections>
    </Screen>
  );
}
