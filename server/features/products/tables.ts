import type { ItemChoice, ProductFields } from '@tender-finder/domain/products';

interface CompanyRow {
  companyId: string;
  id: string;
}

declare module '../../platform/database' {
  interface Tables {
    product: CompanyRow & ProductFields;
    itemChoice: CompanyRow & ItemChoice;
  }
}
