export * from './city';
export * from './states';
