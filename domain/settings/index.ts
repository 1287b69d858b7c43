export * from './api';
export * from './lock-timeout';
export * from './user-settings';
