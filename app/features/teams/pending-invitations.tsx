import { ROLE_NAMES } from '@tender-finder/domain/companies';
import {
  cancelInvitationEndpoint,
  type Invitation,
  listCompanyInvitationsEndpoint,
} from '@tender-finder/domain/teams';
import { formatDate, toBrasiliaDate } from '@tender-finder/domain/time';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useApi, useApiQuery } from '../../platform/api/use-api';
import {
  IconButton,
  ListCard,
  ListRow,
  QueryContent,
  Section,
  useActionRunner,
  useConfirm,
} from '../../ui';

export function PendingInvitations({
  companyId,
}: {
  companyId: string;
}): ReactElement {
  const api = useApi();
  const confirm = useConfirm();
  const runAction = useActionRunner();
  const query = useApiQuery(
    listCompanyInvitationsEndpoint,
    { params: { companyId } },
    { staleTime: 0 },
  );

  async function cancelInvitation({
    id,
    invitedEmail,
  }: Invitation): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Cancelar convite?',
      message: `${invitedEmail} não poderá mais aceitá-lo.`,
      confirmLabel: 'Cancelar convite',
      cancelLabel: 'Manter',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.call(cancelInvitationEndpoint, {
      params: { companyId, invitationId: id },
    });
    await query.refetch();
  }

  return (
    <Section title="Convites pendentes">
      <QueryContent query={query}>
        {({ items }) => (
          <ListCard>
            {items.length === 0 && (
              <ListRow
                color="muted"
                title="Nenhum convite à espera de resposta."
              />
            )}
            {items.map((invitation) => (
              <ListRow
                key={invitation.id}
                title={invitation.invitedEmail}
                description={`${ROLE_NAMES[invitation.role]} · vale até ${formatDate(toBrasiliaDate(invitation.expiresAt))}`}
                trailing={
                  <IconButton
                    icon={X}
                    label={`Cancelar o convite de ${invitation.invitedEmail}`}
                    onPress={() =>
                      runAction(() => cancelInvitation(invitation))
                    }
                  />
                }
              />
            ))}
          </ListCard>
        )}
      </QueryContent>
    </Section>
  );
}
