export { createReminderJobHandlers } from './jobs';
export { pushDueReminders } from './push-reminders';
export { createReminderRoutes } from './routes';
export type * from './tables';
