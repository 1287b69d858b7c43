export * from './user-settings';
