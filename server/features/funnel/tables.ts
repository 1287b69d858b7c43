import type { CardFields, Placement } from '@tender-finder/domain/funnel';
import type { Json } from '../../platform/database';

declare module '../../platform/database' {
  interface Tables {
    card: Omit<CardFields, 'placement'> & {
      companyId: string;
      id: string;
      placement: Json<Placement>;
    };
  }
}
