import CircleUser from 'lucide-react-native/icons/circle-user';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactElement, useState } from 'react';
import type { ScreenProps } from '../../platform/navigation';
import { ListCard, ListRow, Screen, Section } from '../../ui';
import {
  EmailConfirmationNotice,
  LegalLinks,
  SignOutRow,
  useUser,
} from '../accounts';
import { CompanySection } from './company-section';
import { NameSheet } from './name-sheet';
import { NotificationSection } from './notification-section';
import { PrivacySection } from './privacy-section';
import { SecuritySection } from './security-section';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const user = useUser();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <Screen title="Configurações">
      <ListCard>
        <ListRow
          icon={CircleUser}
          title={user.name}
          description={user.email}
          onPress={() => setIsRenaming(true)}
        />
      </ListCard>
      <EmailConfirmationNotice />
      <NotificationSection />
      <SecuritySection />
      <CompanySection />
      <PrivacySection />
      <Section title="Conta">
        <ListCard>
          <SignOutRow />
          <ListRow
            icon={UserX}
            color="danger"
            title="Excluir conta"
            onPress={() => navigation.navigate('AccountDeletion')}
          />
        </ListCard>
      </Section>
      <LegalLinks />
      {isRenaming && <NameSheet onClose={() => setIsRenaming(false)} />}
    </Screen>
  );
}
