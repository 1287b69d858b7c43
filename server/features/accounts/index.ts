export { type AccessTokens, createAccessTokens } from './access-tokens';
export {
  closeAccount,
  eraseAccount,
  requirePassword,
  saveUserName,
} from './account-changes';
export { authenticate } from './authenticate';
export { createAccountJobHandlers } from './jobs';
export { hashNewPassword } from './passwords';
export { getUser } from './queries';
export { createAccountRoutes } from './routes';
export { createSession } from './sessions';
export type * from './tables';
