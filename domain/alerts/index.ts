export * from './alert-profile';
export * from './api';
export * from './profile-draft';
