import {
  inviteMemberEndpoint,
  listCompanyInvitationsEndpoint,
  teamProblems,
} from '@tender-finder/domain/teams';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useApi } from '../../platform/api/use-api';
import { FormSheet, useFieldProps, useSchemaForm, useToast } from '../../ui';
import { EmailField } from '../accounts';
import { useCompany } from '../companies';
import { RoleField } from './role-field';

export function InviteSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const { company } = useCompany();
  const form = useSchemaForm({
    schema: inviteMemberEndpoint.body,
    defaultValues: { email: '', role: 'member' },
    fieldProblems: { email: teamProblems.alreadyMember },
    async onSubmit(body) {
      await api.call(inviteMemberEndpoint, {
        params: { companyId: company.id },
        body,
      });
      await queryClient.invalidateQueries({
        queryKey: [listCompanyInvitationsEndpoint.path],
      });
      showToast('Convite enviado');
      onClose();
    },
  });

  return (
    <FormSheet
      title="Convidar para a equipe"
      onClose={onClose}
      form={form}
      submitLabel="Enviar convite"
    >
      <EmailField
        control={form.control}
        name="email"
        autoComplete="off"
        hint="Só quem confirmar este endereço pode aceitar."
        onSubmitEditing={form.submit}
      />
      <RoleField {...useFieldProps(form.control, 'role')} />
    </FormSheet>
  );
}
