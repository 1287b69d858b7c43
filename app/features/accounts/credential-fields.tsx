import { MIN_PASSWORD_LENGTH } from '@tender-finder/domain/accounts';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, type FormTextFieldProps, IconButton } from '../../ui';

export const ACCOUNT_FORM_MAX_WIDTH = 480;

type CredentialFieldProps<Input extends FieldValues, Output> = Omit<
  FormTextFieldProps<Input, Output>,
  'label'
> & { label?: string };

export function EmailField<Input extends FieldValues, Output>(
  props: CredentialFieldProps<Input, Output>,
): ReactElement {
  return (
    <FormTextField
      label="E-mail"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function EmailCodeField<Input extends FieldValues, Output>(
  props: CredentialFieldProps<Input, Output>,
): ReactElement {
  return (
    <FormTextField
      label="Código"
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}

export function PasswordField<Input extends FieldValues, Output>({
  isNew,
  ...props
}: CredentialFieldProps<Input, Output> & { isNew?: boolean }): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      label="Senha"
      hint={
        isNew
          ? `Pelo menos ${MIN_PASSWORD_LENGTH} caracteres. Uma frase é ainda melhor.`
          : undefined
      }
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? 'Ocultar' : 'Mostrar'}
          color="muted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
