import type { PricingRates } from '@tender-finder/domain/calculator';

declare module '../../platform/database' {
  interface Tables {
    pricingRates: PricingRates & { companyId: string; id: string };
  }
}
