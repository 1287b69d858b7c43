import {
  accountProblems,
  confirmEmailEndpoint,
  EMAIL_CODE_LIFETIME_MINUTES,
  requestEmailConfirmationEndpoint,
} from '@tender-finder/domain/accounts';
import type { ReactElement } from 'react';
import { useApi } from '../../platform/api/use-api';
import { type ScreenProps, useAppNavigation } from '../../platform/navigation';
import {
  Button,
  Notice,
  Screen,
  Text,
  useActionRunner,
  useSchemaForm,
  useToast,
} from '../../ui';
import { ACCOUNT_FORM_MAX_WIDTH, EmailCodeField } from './credential-fields';
import { useSession, useUser } from './session-context';

export function EmailConfirmationScreen({
  navigation,
}: ScreenProps<'EmailConfirmation'>): ReactElement {
  const api = useApi();
  const session = useSession();
  const { email } = useUser();
  const showToast = useToast();
  const runAction = useActionRunner();
  const form = useSchemaForm({
    schema: confirmEmailEndpoint.body,
    defaultValues: { code: '' },
    fieldProblems: { code: accountProblems.invalidCode },
    async onSubmit(body) {
      session.updateUser(await api.call(confirmEmailEndpoint, { body }));
      showToast('E-mail confirmado');
      navigation.goBack();
    },
  });

  async function resendCode(): Promise<void> {
    await api.call(requestEmailConfirmationEndpoint, {});
    showToast('Enviamos um novo código');
  }

  return (
    <Screen title="Confirmar e-mail" maxWidth={ACCOUNT_FORM_MAX_WIDTH}>
      <Text color="muted">
        Digite o código que enviamos para {email}. Cada código vale por{' '}
        {EMAIL_CODE_LIFETIME_MINUTES} minutos.
      </Text>
      <EmailCodeField
        control={form.control}
        name="code"
        onSubmitEditing={form.submit}
      />
      <Notice tone="danger" message={form.submitError} />
      <Button
        label="Confirmar"
        onPress={form.submit}
        isLoading={form.formState.isSubmitting}
      />
      <Button
        label="Enviar novo código"
        variant="text"
        onPress={() => runAction(resendCode)}
      />
    </Screen>
  );
}

/** Draws nothing once the address is confirmed. */
export function EmailConfirmationNotice(): ReactElement | null {
  const navigation = useAppNavigation();
  if (useUser().isEmailConfirmed) return null;
  return (
    <Notice
      tone="warning"
      message="Confirme seu e-mail para receber avisos e aceitar convites."
      action={{
        label: 'Confirmar',
        onPress: () => navigation.navigate('EmailConfirmation'),
      }}
    />
  );
}
