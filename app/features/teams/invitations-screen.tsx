import { ROLE_NAMES } from '@tender-finder/domain/companies';
import { formatCount } from '@tender-finder/domain/numbers';
import {
  answerInvitationEndpoint,
  type Invitation,
  listMyInvitationsEndpoint,
} from '@tender-finder/domain/teams';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useApi, useApiQuery } from '../../platform/api/use-api';
import { useAppNavigation } from '../../platform/navigation';
import {
  Button,
  Card,
  EmptyState,
  Notice,
  QueryContent,
  Row,
  Screen,
  Text,
  useActionRunner,
  useToast,
} from '../../ui';
import { EmailConfirmationNotice, useUser } from '../accounts';
import { useCompanies } from '../companies';

function InvitationList(): ReactElement {
  const api = useApi();
  const companies = useCompanies();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const runAction = useActionRunner();
  const { email } = useUser();
  const query = useApiQuery(listMyInvitationsEndpoint, {}, { staleTime: 0 });

  async function answerInvitation(
    { id, companyId, companyName }: Invitation,
    isAccepted: boolean,
  ): Promise<void> {
    await api.call(answerInvitationEndpoint, {
      params: { invitationId: id },
      body: { isAccepted },
    });
    await Promise.all([query.refetch(), companies.refresh()]);
    if (!isAccepted) return;
    companies.selectCompany(companyId);
    showToast(`Você entrou em ${companyName}`);
    navigation.popToTop();
  }

  return (
    <QueryContent query={query}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            icon={Mail}
            title="Nenhum convite"
            message={`Peça a um administrador da empresa para convidar ${email}.`}
          />
        ) : (
          items.map((invitation) => (
            <Card key={invitation.id}>
              <Text variant="strong">{invitation.companyName}</Text>
              <Text color="muted">
                Seu papel: {ROLE_NAMES[invitation.role].toLowerCase()}
              </Text>
              <Row wrap justify="flex-end">
                <Button
                  label="Recusar"
                  variant="text"
                  onPress={() =>
                    runAction(() => answerInvitation(invitation, false))
                  }
                />
                <Button
                  label="Aceitar"
                  onPress={() =>
                    runAction(() => answerInvitation(invitation, true))
                  }
                />
              </Row>
            </Card>
          ))
        )
      }
    </QueryContent>
  );
}

export function InvitationsScreen(): ReactElement {
  const { isEmailConfirmed } = useUser();
  return (
    <Screen title="Convites">
      {isEmailConfirmed ? <InvitationList /> : <EmailConfirmationNotice />}
    </Screen>
  );
}

/** Draws nothing unless an invitation is waiting. */
export function InvitationsNotice(): ReactElement | null {
  const navigation = useAppNavigation();
  const { data } = useApiQuery(
    listMyInvitationsEndpoint,
    {},
    { enabled: useUser().isEmailConfirmed },
  );
  if (!data?.items.length) return null;
  return (
    <Notice
      tone="primary"
      icon={Mail}
      message={`Você tem ${formatCount(data.items.length, 'convite', 'convites')} de equipe.`}
      action={{
        label: 'Ver',
        onPress: () => navigation.navigate('Invitations'),
      }}
    />
  );
}
