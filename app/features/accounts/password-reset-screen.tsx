import {
  accountProblems,
  EMAIL_CODE_LIFETIME_MINUTES,
  passwordResetSchema,
  requestPasswordResetEndpoint,
} from '@tender-finder/domain/accounts';
import { type ReactElement, useState } from 'react';
import { usePlatform } from '../../platform/platform';
import { Button, Notice, Screen, Text, useSchemaForm } from '../../ui';
import {
  ACCOUNT_FORM_MAX_WIDTH,
  EmailCodeField,
  EmailField,
  PasswordField,
} from './credential-fields';
import { useSession } from './session-context';

function RequestCodeForm({
  email,
  onSent,
}: {
  email: string;
  onSent: (email: string) => void;
}): ReactElement {
  const { publicApi } = usePlatform();
  const form = useSchemaForm({
    schema: requestPasswordResetEndpoint.body,
    defaultValues: { email },
    async onSubmit(body) {
      await publicApi.call(requestPasswordResetEndpoint, { body });
      onSent(body.email);
    },
  });
  return (
    <>
      <Text color="muted">
        Informe o e-mail da sua conta para receber um código.
      </Text>
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={form.submit}
      />
      <Notice tone="danger" message={form.submitError} />
      <Button
        label="Enviar código"
        onPress={form.submit}
        isLoading={form.formState.isSubmitting}
      />
    </>
  );
}

function NewPasswordForm({
  email,
  onRestart,
}: {
  email: string;
  onRestart: () => void;
}): ReactElement {
  const session = useSession();
  const form = useSchemaForm({
    schema: passwordResetSchema,
    defaultValues: { email, code: '', password: '' },
    onSubmit: (input) => session.resetPassword(input),
    fieldProblems: {
      code: accountProblems.invalidCode,
      password: accountProblems.commonPassword,
    },
  });
  return (
    <>
      <Text color="muted">
        Se {email} tiver uma conta, enviamos um código que vale por{' '}
        {EMAIL_CODE_LIFETIME_MINUTES} minutos.
      </Text>
      <EmailCodeField control={form.control} name="code" />
      <PasswordField
        control={form.control}
        name="password"
        label="Nova senha"
        isNew
        onSubmitEditing={form.submit}
      />
      <Notice tone="danger" message={form.submitError} />
      <Button
        label="Salvar senha e entrar"
        onPress={form.submit}
        isLoading={form.formState.isSubmitting}
      />
      <Button label="Não recebi o código" variant="text" onPress={onRestart} />
    </>
  );
}

export function PasswordResetScreen(): ReactElement {
  const [{ email, isCodeSent }, setProgress] = useState({
    email: '',
    isCodeSent: false,
  });
  return (
    <Screen title="Redefinir senha" maxWidth={ACCOUNT_FORM_MAX_WIDTH}>
      {isCodeSent ? (
        <NewPasswordForm
          email={email}
          onRestart={() => setProgress({ email, isCodeSent: false })}
        />
      ) : (
        <RequestCodeForm
          email={email}
          onSent={(sentEmail) =>
            setProgress({ email: sentEmail, isCodeSent: true })
          }
        />
      )}
    </Screen>
  );
}
