export { recordAccess } from './access-records';
export { createPrivacyJobHandlers } from './jobs';
export { operatorSettingsSchema } from './operator-settings';
export { createPrivacyRoutes } from './routes';
export type * from './tables';
