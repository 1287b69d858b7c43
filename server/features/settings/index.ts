export { userSettingsHandler } from './settings-handler';
export type * from './tables';
