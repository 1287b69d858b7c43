export * from './job';
export * from './prune-jobs';
export * from './worker';
