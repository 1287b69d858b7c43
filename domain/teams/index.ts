export * from './api';
export * from './last-admin';
