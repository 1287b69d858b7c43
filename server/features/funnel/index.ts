export { cardHandler } from './card-handler';
export { funnelIngestListener } from './ingest-listener';
export { createFunnelJobHandlers } from './jobs';
export {
  listCompanyCards,
  listTrackedTenderIds,
  listTrackingCards,
} from './queries';
export { setCardBidValue } from './set-bid-value';
export type * from './tables';
