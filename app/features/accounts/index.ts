export { createAuthenticatedApi } from './authenticated-api';
export { EmailField } from './credential-fields';
export { EmailConfirmationNotice } from './email-confirmation-screen';
export { accountScreens, signedOutScreens } from './screens';
export {
  SessionContext,
  UserContext,
  useSession,
  useUser,
} from './session-context';
export { SessionStore } from './session-store';
export { useSignOut } from './use-sign-out';
