export { createTeamJobHandlers } from './jobs';
export { createTeamRoutes } from './routes';
export type * from './tables';
