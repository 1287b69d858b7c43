export { ItemMatchLine } from './matches/item-match-line';
export {
  OwnItemsProvider,
  useOwnItemsSummary,
} from './matches/own-items-provider';
export { useItemMatches } from './matches/use-item-matches';
export { productScreens } from './screens';
