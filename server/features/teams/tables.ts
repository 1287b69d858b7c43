import type { Role } from '@tender-finder/domain/companies';
import type { Generated } from 'kysely';
import type { Timestamp } from '../../platform/database';

declare module '../../platform/database' {
  interface Tables {
    /** A pending membership. It grants no access. */
    invitation: {
      id: Generated<string>;
      companyId: string;
      invitedEmail: string;
      role: Role;
      invitedBy: string;
      expiresAt: Timestamp;
    };
  }
}
