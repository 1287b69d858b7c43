export { itemChoiceHandler, productHandler } from './handlers';
export { createProductRoutes } from './routes';
export type * from './tables';
