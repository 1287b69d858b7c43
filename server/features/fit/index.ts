export { createFitRoutes } from './routes';
