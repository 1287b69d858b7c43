import { z } from 'zod';
import { defineEndpoint, defineProblem } from '../api';
import {
  currentPasswordSchema,
  emailCodeSchema,
  emailSchema,
  newPasswordSchema,
  userNameSchema,
  userSchema,
} from './user';

export const accountProblems = {
  invalidCredentials: defineProblem(
    'invalid_credentials',
    401,
    'E-mail ou senha incorretos.',
  ),
  // Not a 401, which would tell the app that its session has ended.
  wrongPassword: defineProblem('wrong_password', 422, 'Senha incorreta.'),
  emailTaken: defineProblem(
    'email_taken',
    409,
    'Já existe uma conta com este e-mail. Entre ou redefina a senha.',
  ),
  commonPassword: defineProblem(
    'common_password',
    422,
    'Esta senha é muito comum. Escolha outra.',
  ),
  invalidCode: defineProblem(
    'invalid_code',
    422,
    'Código incorreto ou vencido. Confira ou peça um novo.',
  ),
} as const;

/** Browsers ask for `cookie`, which keeps the refresh token away from scripts. */
const tokenTransportSchema = z.enum(['body', 'cookie']).default('body');
export type TokenTransport = z.output<typeof tokenTransportSchema>;

const sessionSchema = z.object({
  accessToken: z.string(),
  /** Absent when it was sent as a cookie. */
  refreshToken: z.string().optional(),
  user: userSchema,
});
export type Session = z.infer<typeof sessionSchema>;

/** Without `refreshToken`, the server reads the cookie. */
const refreshTokenBodySchema = z.object({
  refreshToken: z.string().max(200).optional(),
});

export const signUpSchema = z.object({
  name: userNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});
export type SignUpInput = z.infer<typeof signUpSchema>;

export const signInSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});
export type SignInInput = z.infer<typeof signInSchema>;

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: emailCodeSchema,
  password: newPasswordSchema,
});
export type PasswordResetInput = z.infer<typeof passwordResetSchema>;

export const signUpEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/auth/sign-up',
  summary: 'Create an account, sign in and e-mail a confirmation code',
  access: 'public',
  body: signUpSchema.extend({ tokenTransport: tokenTransportSchema }),
  response: sessionSchema,
  problems: [accountProblems.emailTaken, accountProblems.commonPassword],
});

export const signInEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/auth/sign-in',
  summary: 'Sign in',
  access: 'public',
  body: signInSchema.extend({ tokenTransport: tokenTransportSchema }),
  response: sessionSchema,
  problems: [accountProblems.invalidCredentials],
});

export const refreshSessionEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/auth/refresh',
  summary: 'Exchange a refresh token for new tokens',
  access: 'public',
  body: refreshTokenBodySchema,
  response: sessionSchema,
});

export const signOutEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/auth/sign-out',
  summary: 'Revoke the session of a refresh token',
  access: 'public',
  body: refreshTokenBodySchema,
});

export const requestPasswordResetEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/auth/password-reset-code',
  summary: 'E-mail a password reset code, if the address has an account',
  access: 'public',
  body: z.object({ email: emailSchema }),
});

export const resetPasswordEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/auth/password-reset',
  summary: 'Set a new password, revoke every session and sign in',
  access: 'public',
  body: passwordResetSchema.extend({ tokenTransport: tokenTransportSchema }),
  response: sessionSchema,
  problems: [accountProblems.invalidCode, accountProblems.commonPassword],
});

export const requestEmailConfirmationEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/me/email-confirmation-code',
  summary: 'E-mail a new confirmation code',
  access: 'user',
});

export const confirmEmailEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/me/email-confirmation',
  summary: 'Confirm the e-mail address',
  access: 'user',
  body: z.object({ code: emailCodeSchema }),
  response: userSchema,
  problems: [accountProblems.invalidCode],
});

export const getUserEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/me',
  summary: 'Get the signed-in user',
  access: 'user',
  response: userSchema,
});

export const changePasswordEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/me/password',
  summary: 'Change the password and revoke every other session',
  access: 'user',
  body: z.object({
    currentPassword: currentPasswordSchema,
    newPassword: newPasswordSchema,
  }),
  problems: [accountProblems.wrongPassword, accountProblems.commonPassword],
});

export const revokeOtherSessionsEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/v1/me/other-sessions',
  summary: 'Sign out of every other device',
  access: 'user',
});
