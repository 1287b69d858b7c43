import type { LegalDetails } from '@tender-finder/domain/declarations';

declare module '../../platform/database' {
  interface Tables {
    legalDetails: LegalDetails & { companyId: string; id: string };
  }
}
