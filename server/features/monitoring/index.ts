export { startMonitoringServer } from './monitoring-server';
export { createHealthRoutes } from './routes';
