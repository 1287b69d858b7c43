export { createAgendaJobHandlers } from './jobs';
export { reminderHandler } from './reminder-handler';
export type * from './tables';
