import type { Timestamp } from '../../platform/database';

declare module '../../platform/database' {
  interface Tables {
    subscription: { userId: string; expiresAt: Timestamp };
  }
}
