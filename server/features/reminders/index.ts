export { createReminderJobHandlers } from './jobs';
export { loadAgendaSources } from './load-sources';
export { pushDueReminders } from './push-reminders';
export { createReminderRoutes } from './routes';
export type * from './tables';
