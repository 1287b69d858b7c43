export { pricingRatesHandler } from './pricing-rates-handler';
export type * from './tables';
