export { changeTeam } from './change-team';
export { deleteInvitations } from './delete-invitations';
export { createTeamJobHandlers } from './jobs';
export { createTeamRoutes } from './routes';
export type * from './tables';
