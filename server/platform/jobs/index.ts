export * from './job';
export * from './prune-jobs';
export * from './singleton-job';
export * from './worker';
