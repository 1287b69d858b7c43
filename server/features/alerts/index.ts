export { createAlertIngestListener } from './ingest-listener';
export { createAlertJobHandlers, matchAlertsJob } from './jobs';
export { listHits } from './list-hits';
export { listStoredHits } from './list-stored-hits';
export { alertProfileHandler } from './profile-handler';
export { countUnreadHits } from './read-marks';
export { createAlertRoutes } from './routes';
export type * from './tables';
