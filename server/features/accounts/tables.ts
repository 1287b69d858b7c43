import type { Generated } from 'kysely';
import type { Timestamp } from '../../platform/database';

declare module '../../platform/database' {
  interface Tables {
    userAccount: {
      id: Generated<string>;
      name: string;
      email: string;
      passwordHash: string;
      emailConfirmedAt: Timestamp | null;
      createdAt: Timestamp;
    };
    session: {
      id: Generated<string>;
      userId: string;
      createdAt: Timestamp;
    };
  }
}
