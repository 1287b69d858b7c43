export { createAuthenticatedApi } from './authenticated-api';
export {
  ACCOUNT_FORM_MAX_WIDTH,
  EmailField,
  PasswordField,
} from './credential-fields';
export { EmailConfirmationNotice } from './email-confirmation-screen';
export { LegalLinks } from './legal-links';
export { accountScreens, signedOutScreens } from './screens';
export {
  SessionContext,
  UserContext,
  useSession,
  useUser,
} from './session-context';
export { SessionStore } from './session-store';
export { SignOutRow } from './sign-out-row';
export { useSignOut } from './use-sign-out';
