import { renameUserEndpoint } from '@tender-finder/domain/settings';
import type { ReactElement } from 'react';
import { useApi } from '../../platform/api/use-api';
import { Button, FormTextField, Notice, Sheet, useSchemaForm } from '../../ui';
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
    <Sheet
      title="Seu nome"
      onClose={onClose}
      footer={
        <Button
          label="Salvar"
          onPress={form.submit}
          isLoading={form.formState.isSubmitting}
        />
      }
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
      <Notice tone="danger" message={form.submitError} />
    </Sheet>
  );
}
