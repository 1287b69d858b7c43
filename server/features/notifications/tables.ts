import type {
  Notice,
  PushAddress,
  PushProvider,
} from '@tender-finder/domain/notifications';
import type { Generated } from 'kysely';
import type { Timestamp } from '../../platform/database';

declare module '../../platform/database' {
  interface Tables {
    pushDevice: {
      sessionId: string;
      userId: string;
      provider: PushProvider;
      token: PushAddress['token'];
      registeredAt: Timestamp;
    };
    push: Omit<Notice, 'id'> & {
      id: Generated<number>;
      sessionId: string;
      companyId: string;
      noticeId: string;
      provider: PushProvider;
      attemptCount: Generated<number>;
      dueAt: Timestamp | null;
      expiresAt: Timestamp;
    };
  }
}
