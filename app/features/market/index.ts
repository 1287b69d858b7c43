export { BuyerLink } from './buyers/buyer-link';
export { MarketSection } from './market-section';
export { formatPrice } from './prices/format-price';
export {
  ItemReferencePrice,
  ReferencePriceFilter,
} from './prices/item-reference-price';
export { ReferenceComparison } from './prices/reference-comparison';
export { useReferencePrices } from './prices/use-reference-prices';
export { marketScreens } from './screens';
