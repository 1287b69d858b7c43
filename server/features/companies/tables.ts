import type { CompanyProfile, Role } from '@tender-finder/domain/companies';
import type { Generated } from 'kysely';
import type { Timestamp } from '../../platform/database';

declare module '../../platform/database' {
  interface Tables {
    company: CompanyProfile & {
      id: Generated<string>;
      ownerUserId: string;
      createdAt: Timestamp;
    };
    membership: {
      companyId: string;
      userId: string;
      role: Role;
      createdAt: Timestamp;
    };
  }
}
