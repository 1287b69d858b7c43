import Bell from 'lucide-react-native/icons/bell';
import Building2 from 'lucide-react-native/icons/building-2';
import Calculator from 'lucide-react-native/icons/calculator';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Package from 'lucide-react-native/icons/package';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import { useAppNavigation } from '../../platform/navigation';
import { IconButton, ListCard, ListRow, Screen, Section } from '../../ui';
import { EmailConfirmationNotice, SignOutRow } from '../accounts';
import { SubscriptionRow } from '../billing';
import { CompanySwitcher, useCompanies } from '../companies';
import { MarketSection } from '../market';
import { InvitationsNotice } from '../teams';

export const MoreScreen = observer(function MoreScreen() {
  const hasSeveralCompanies = useCompanies().companies.length > 1;
  const navigation = useAppNavigation();
  return (
    <Screen
      title="Mais"
      overline={<CompanySwitcher />}
      actions={
        <IconButton
          icon={Settings}
          label="Abrir configurações"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <EmailConfirmationNotice />
      <InvitationsNotice />
      <ListCard>
        <ListRow
          icon={Bell}
          title="Alertas"
          description="Licitações novas e mudanças nas que você acompanha"
          onPress={() => navigation.navigate('Alerts')}
        />
        {hasSeveralCompanies && (
          <ListRow
            icon={LayoutDashboard}
            title="Todas as empresas"
            description="Prazos, documentos e alertas de todas juntas"
            onPress={() => navigation.navigate('Overview')}
          />
        )}
      </ListCard>
      <MarketSection />
      <Section title="Ferramentas">
        <ListCard>
          <ListRow
            icon={Calculator}
            title="Calculadora"
            description="Preço, lucro e o menor lance sem prejuízo"
            onPress={() => navigation.navigate('Calculator')}
          />
          <ListRow
            icon={FilePenLine}
            title="Declarações"
            description="Preenchidas e prontas para assinar"
            onPress={() => navigation.navigate('Declarations')}
          />
        </ListCard>
      </Section>
      <Section title="Empresa">
        <ListCard>
          <ListRow
            icon={Building2}
            title="Perfil da empresa"
            description="O que você vende, regiões e faixa de valor"
            onPress={() => navigation.navigate('CompanyProfile')}
          />
          <ListRow
            icon={Package}
            title="Meus produtos"
            description="Sua lista, com unidades e custos"
            onPress={() => navigation.navigate('Products')}
          />
          <ListRow
            icon={Users}
            title="Equipe"
            description="Membros e convites"
            onPress={() => navigation.navigate('Team')}
          />
        </ListCard>
      </Section>
      <Section title="Conta">
        <ListCard>
          <SubscriptionRow />
          <ListRow
            icon={Settings}
            title="Configurações"
            description="Notificações, segurança e privacidade"
            onPress={() => navigation.navigate('Settings')}
          />
          <SignOutRow />
        </ListCard>
      </Section>
    </Screen>
  );
});
