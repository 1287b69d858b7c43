export * from './api';
export * from './city';
export * from './states';
