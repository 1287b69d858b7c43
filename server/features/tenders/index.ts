export {
  findTender,
  listTenderAttachments,
  listTenderItems,
  listTenders,
  type StoredTender,
} from './queries';
export { createTenderRoutes } from './routes';
export type * from './tables';
