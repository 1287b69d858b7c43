export * from './alert-profile';
export * from './api';
