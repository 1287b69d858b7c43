import { renameUserEndpoint } from '@tender-finder/domain/settings';
import type { ReactElement } from 'react';
import { useApi } from '../../platform/api/use-api';
import { FormSheet, FormTextField, useSchemaForm } from '../../ui';
import { useSession, useUser } from '../accounts';
import { useSync } from '../sync';

export function NameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const api = useApi();
  const session = useSession();
  const sync = useSync();
  const form = useSchemaForm({
    schema: renameUserEndpoint.body,
    defaultValues: { name: useUser().name },
    async onSubmit(body) {
      session.updateUser(await api.call(renameUserEndpoint, { body }));
      void sync.syncNow();
      onClose();
    },
  });

  return (
    <FormSheet
      title="Seu nome"
      onClose={onClose}
      form={form}
      submitLabel="Salvar"
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Nome"
        hint="É assim que sua equipe vê você."
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
