import type { Generated } from 'kysely';
import type { Timestamp } from '../../platform/database';

export type EmailCodePurpose = 'confirm_email' | 'reset_password';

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
      id: string;
      userId: string;
      /** The digest of the live refresh token. */
      tokenHash: string;
      /** The digest of the spent token whose successor is the live one. */
      previousTokenHash: string | null;
      createdAt: Timestamp;
      expiresAt: Timestamp;
    };
    emailCode: {
      userId: string;
      purpose: EmailCodePurpose;
      codeHash: string;
      attemptCount: number;
      expiresAt: Timestamp;
    };
  }
}
