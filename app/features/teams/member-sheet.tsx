import type { Member, Role } from '@tender-finder/domain/companies';
import {
  changeRoleEndpoint,
  removeMemberEndpoint,
} from '@tender-finder/domain/teams';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getUserMessage } from '../../platform/api/errors';
import { useApi } from '../../platform/api/use-api';
import { Button, Notice, Sheet, Text, useConfirm } from '../../ui';
import { useUser } from '../accounts';
import { useCompany } from '../companies';
import { useSync } from '../sync';
import { RoleField } from './role-field';

export function MemberSheet({
  member,
  onClose,
}: {
  member: Member;
  onClose: () => void;
}): ReactElement {
  const api = useApi();
  const sync = useSync();
  const confirm = useConfirm();
  const user = useUser();
  const { company } = useCompany();
  const params = { companyId: company.id, userId: member.id };
  const change = useMutation({
    mutationFn: (role: Role | null) =>
      role
        ? api.call(changeRoleEndpoint, { params, body: { role } })
        : api.call(removeMemberEndpoint, { params }),
    onSuccess: () => sync.syncNow(company.id),
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remover ${member.name}?`,
      message:
        'O acesso termina agora, e os dados da empresa saem dos aparelhos dessa pessoa.',
      confirmLabel: 'Remover',
      isDestructive: true,
    });
    if (isConfirmed) change.mutate(null);
  }

  return (
    <Sheet title={member.name} onClose={onClose}>
      <Text color="muted">{member.email}</Text>
      <RoleField value={member.role} onChange={change.mutate} />
      {change.error && (
        <Notice tone="danger" message={getUserMessage(change.error)} />
      )}
      {member.id !== user.id && (
        <Button
          label="Remover da equipe"
          variant="danger"
          isDisabled={change.isPending}
          onPress={() => void confirmRemoval()}
        />
      )}
    </Sheet>
  );
}
