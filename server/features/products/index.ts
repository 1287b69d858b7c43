export { itemChoiceHandler, productHandler } from './handlers';
export { createProductJobHandlers } from './jobs';
export { createProductRoutes } from './routes';
export { importProducts } from './save-products';
export type * from './tables';
