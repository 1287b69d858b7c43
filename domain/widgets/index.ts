export * from './content';
export * from './snapshot';
