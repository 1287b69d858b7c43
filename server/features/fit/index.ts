export { loadFitProfile } from './fit-profile';
export { createFitRoutes } from './routes';
export { searchByFit } from './search-by-fit';
