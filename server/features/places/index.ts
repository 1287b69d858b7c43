export { createPlaceRoutes } from './routes';
