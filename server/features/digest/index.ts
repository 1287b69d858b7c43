export { createDigestJobHandlers, queueDigestsJob } from './jobs';
export { createDigestRoutes } from './routes';
export type * from './tables';
