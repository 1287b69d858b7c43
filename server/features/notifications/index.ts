export {
  type CompanyNotice,
  notifyCompanies,
  notifyDevices,
} from './enqueue-pushes';
export { createNotificationJobHandlers } from './jobs';
export { createPushSenders, type PushSenders } from './push-senders';
export { apnsSettingsSchema, fcmSettingsSchema } from './push-settings';
export { registerDevice } from './register-device';
export { createNotificationRoutes } from './routes';
export type * from './tables';
