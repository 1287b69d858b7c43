export * from './job';
export * from './prune-jobs';
export { createRunnerOptions, type WorkerDependencies } from './runner';
export * from './singleton-job';
export * from './worker';
