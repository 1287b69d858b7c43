export * from './job';
export * from './worker';
