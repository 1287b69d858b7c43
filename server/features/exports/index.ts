export { createExportRoutes } from './routes';
