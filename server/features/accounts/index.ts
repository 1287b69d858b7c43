export { type AccessTokens, createAccessTokens } from './access-tokens';
export { authenticate } from './authenticate';
export type * from './tables';
