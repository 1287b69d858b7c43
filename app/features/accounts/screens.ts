import type { ScreenDefinition } from '../../platform/navigation';
import { EmailConfirmationScreen } from './email-confirmation-screen';
import { PasswordResetScreen } from './password-reset-screen';
import { SignInScreen } from './sign-in-screen';
import { SignUpScreen } from './sign-up-screen';
import { WelcomeScreen } from './welcome-screen';

declare module '../../platform/navigation' {
  interface ScreenParams {
    Welcome: undefined;
    SignIn: undefined;
    SignUp: undefined;
    PasswordReset: undefined;
    EmailConfirmation: undefined;
  }
}

export const signedOutScreens: ScreenDefinition[] = [
  {
    name: 'Welcome',
    path: 'boas-vindas',
    title: 'Boas-vindas',
    component: WelcomeScreen,
  },
  { name: 'SignIn', path: 'entrar', title: 'Entrar', component: SignInScreen },
  {
    name: 'SignUp',
    path: 'criar-conta',
    title: 'Criar conta',
    component: SignUpScreen,
  },
  {
    name: 'PasswordReset',
    path: 'redefinir-senha',
    title: 'Redefinir senha',
    component: PasswordResetScreen,
  },
];

export const accountScreens: ScreenDefinition[] = [
  {
    name: 'EmailConfirmation',
    path: 'confirmar-email',
    title: 'Confirmar e-mail',
    component: EmailConfirmationScreen,
    isCompanyOptional: true,
  },
];
