import { memberEntity, ROLE_NAMES } from '@tender-finder/domain/companies';
import { isLastAdmin, leaveCompanyEndpoint } from '@tender-finder/domain/teams';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { useApi } from '../../platform/api/use-api';
import { navigateToTab, useAppNavigation } from '../../platform/navigation';
import {
  Button,
  ListCard,
  ListRow,
  Notice,
  Screen,
  Section,
  useActionRunner,
  useConfirm,
} from '../../ui';
import { useUser } from '../accounts';
import { useCompany } from '../companies';
import { useSync } from '../sync';
import { InviteSheet } from './invite-sheet';
import { MemberSheet } from './member-sheet';
import { PendingInvitations } from './pending-invitations';

function LeaveButton(): ReactElement {
  const api = useApi();
  const sync = useSync();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const runAction = useActionRunner();
  const { company } = useCompany();

  async function leaveCompany(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Sair de ${company.legalName}?`,
      message: 'Para voltar, você precisará de um novo convite.',
      confirmLabel: 'Sair da empresa',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // The first exchange sends queued edits; the second erases the local copy.
    await sync.syncNow(company.id);
    await api.call(leaveCompanyEndpoint, { params: { companyId: company.id } });
    navigateToTab(navigation, 'More');
    await sync.syncNow(company.id);
  }

  return (
    <Button
      label="Sair desta empresa"
      variant="danger"
      onPress={() => runAction(leaveCompany)}
    />
  );
}

export const TeamScreen = observer(function TeamScreen() {
  const user = useUser();
  const navigation = useAppNavigation();
  const { company, replica } = useCompany();
  const [isInviting, setIsInviting] = useState(false);
  const [selectedId, setSelectedId] = useState<string>();
  const members = replica.listRows(memberEntity);
  const selectedMember = members.find(({ id }) => id === selectedId);
  const isAdmin = company.role === 'admin';

  return (
    <Screen
      title="Equipe"
      footer={
        isAdmin && (
          <Button
            label="Convidar"
            icon={UserPlus}
            onPress={() => setIsInviting(true)}
          />
        )
      }
    >
      <Section title={company.legalName}>
        <ListCard>
          {members.map(({ id, name, email, role }) => (
            <ListRow
              key={id}
              title={id === user.id ? `${name} (você)` : name}
              description={`${ROLE_NAMES[role]} · ${email}`}
              onPress={isAdmin ? () => setSelectedId(id) : undefined}
            />
          ))}
        </ListCard>
      </Section>
      {isAdmin && <PendingInvitations companyId={company.id} />}
      {isLastAdmin(members, user.id) ? (
        <>
          <Notice message="Só você administra esta empresa. Para sair dela, promova outra pessoa antes." />
          <Button
            label="Excluir esta empresa"
            variant="danger"
            onPress={() => navigation.navigate('CompanyDeletion')}
          />
        </>
      ) : (
        <LeaveButton />
      )}
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
      {isAdmin && selectedMember && (
        <MemberSheet
          member={selectedMember}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </Screen>
  );
});
