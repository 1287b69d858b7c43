import { accountProblems, signUpSchema } from '@tender-finder/domain/accounts';
import type { ReactElement } from 'react';
import {
  Button,
  Column,
  FormTextField,
  Notice,
  Screen,
  Text,
  useSchemaForm,
} from '../../ui';
import {
  ACCOUNT_FORM_MAX_WIDTH,
  EmailField,
  PasswordField,
} from './credential-fields';
import { LegalLinks } from './legal-links';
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
      <Column gap={0}>
        <Text variant="caption" color="muted" align="center">
          Ao criar a conta, você aceita os termos de uso e confirma que leu o
          aviso de privacidade.
        </Text>
        <LegalLinks />
      </Column>
    </Screen>
  );
}
