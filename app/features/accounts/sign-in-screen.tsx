import { signInSchema } from '@tender-finder/domain/accounts';
import type { ReactElement } from 'react';
import { isApiUnavailable, UserFacingError } from '../../platform/api/errors';
import type { ScreenProps } from '../../platform/navigation';
import { Button, Notice, Screen, useSchemaForm } from '../../ui';
import {
  ACCOUNT_FORM_MAX_WIDTH,
  EmailField,
  PasswordField,
} from './credential-fields';
import { useSession } from './session-context';

export function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const session = useSession();
  const form = useSchemaForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    async onSubmit(credentials) {
      try {
        await session.signIn(credentials);
      } catch (error) {
        if (!isApiUnavailable(error)) throw error;
        throw new UserFacingError(
          'The API is unavailable',
          'Não foi possível entrar',
          { cause: error },
        );
      }
    },
  });

  return (
    <Screen title="Entrar" maxWidth={ACCOUNT_FORM_MAX_WIDTH}>
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <Notice tone="danger" message={form.submitError} />
      <Button
        label="Entrar"
        onPress={form.submit}
        isLoading={form.formState.isSubmitting}
      />
      <Button
        label="Esqueci minha senha"
        variant="text"
        onPress={() => navigation.navigate('PasswordReset')}
      />
    </Screen>
  );
}
