export { type OwnItem, useItemMatches } from './matches/use-item-matches';
