import { accountProblems, signUpSchema } from '@tender-finder/domain/accounts';
import type { ReactElement } from 'react';
import { Button, FormTextField, Notice, Screen, useSchemaForm } from '../../ui';
import {
  ACCOUNT_FORM_MAX_WIDTH,
  EmailField,
  PasswordField,
} from './credential-fields';
import { useSession } from './session-context';

export function SignUpScreen(): ReactElement {
  const session = useSession();
  const form = useSchemaForm({
    schema: signUpSchema,
    defaultValues: { name: '', email: '', password: '' },
    onSubmit: (input) => session.signUp(input),
    fieldProblems: {
      email: accountProblems.emailTaken,
      password: accountProblems.commonPassword,
    },
  });

  return (
    <Screen title="Criar conta" maxWidth={ACCOUNT_FORM_MAX_WIDTH}>
      <FormTextField
        control={form.control}
        name="name"
        label="Nome"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        isNew
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <Notice tone="danger" message={form.submitError} />
      <Button
        label="Criar conta"
        onPress={form.submit}
        isLoading={form.formState.isSubmitting}
      />
    </Screen>
  );
}
