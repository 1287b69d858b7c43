import { pricingRatesEntity } from '@tender-finder/domain/calculator';
import { createTableHandler } from '../sync';

export const pricingRatesHandler = createTableHandler(
  pricingRatesEntity,
  'pricingRates',
);
