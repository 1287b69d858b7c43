export { getUserSettings } from './queries';
export { createSettingsRoutes } from './routes';
export { userSettingsHandler } from './settings-handler';
export type * from './tables';
export { turnDigestOff } from './turn-digest-off';
