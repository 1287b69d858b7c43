export { useReferencePrices } from './prices/use-reference-prices';
