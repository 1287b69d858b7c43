import type {
  Plan,
  StoreName,
  Subscription,
} from '@tender-finder/domain/billing';
import type { Generated } from 'kysely';
import type { Timestamp } from '../../platform/database';

declare module '../../platform/database' {
  interface Tables {
    /** One store purchase, as the store last described it. */
    subscription: {
      id: Generated<string>;
      userId: string;
      store: StoreName;
      purchaseId: string;
      plan: Plan;
      /** `replaced`: a plan change issued another purchase in its place. */
      status: Subscription['status'] | 'replaced';
      expiresAt: Timestamp;
      willRenew: boolean;
      readNumber: Generated<number>;
    };
    freePlanChoice: { companyId: string; chosenAt: Timestamp };
    storeNotification: {
      store: StoreName;
      id: string;
      /** Null once the purchase has been read again. */
      purchaseId: string | null;
      receivedAt: Timestamp;
    };
  }
}
