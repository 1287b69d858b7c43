export { attachBidRows } from './card-rows';
export { bidHandlers } from './handlers';
export { mapItemWinners } from './item-winners';
export {
  bidIngestListener,
  bidResultListener,
  createBidJobHandlers,
} from './jobs';
export { createBidRoutes } from './routes';
export type * from './tables';
