export { recordAccess } from './access-records';
export { createPrivacyJobHandlers } from './jobs';
export { operatorConfigSchema } from './operator-settings';
export { createPrivacyRoutes } from './routes';
export type * from './tables';
