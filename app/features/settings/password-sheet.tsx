import {
  accountProblems,
  changePasswordEndpoint,
} from '@tender-finder/domain/accounts';
import type { ReactElement } from 'react';
import { useApi } from '../../platform/api/use-api';
import { FormSheet, useSchemaForm, useToast } from '../../ui';
import { PasswordField } from '../accounts';

export function PasswordSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const api = useApi();
  const showToast = useToast();
  const form = useSchemaForm({
    schema: changePasswordEndpoint.body,
    defaultValues: { currentPassword: '', newPassword: '' },
    fieldProblems: {
      currentPassword: accountProblems.wrongPassword,
      newPassword: accountProblems.commonPassword,
    },
    async onSubmit(body) {
      await api.call(changePasswordEndpoint, { body });
      showToast('Senha alterada. Os outros aparelhos vão pedir a nova.');
      onClose();
    },
  });

  return (
    <FormSheet
      title="Alterar senha"
      onClose={onClose}
      form={form}
      submitLabel="Salvar senha"
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label="Senha atual"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label="Nova senha"
        isNew
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
