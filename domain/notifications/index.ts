export * from './api';
export * from './company-link';
export * from './notice';
export * from './plan-reminders';
