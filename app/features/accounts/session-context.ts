import type { User } from '@tender-finder/domain/accounts';
import { createRequiredContext } from '../../platform/required-context';
import type { SessionStore } from './session-store';

export const [SessionContext, useSession] =
  createRequiredContext<SessionStore>('SessionContext');

/** The signed-in user. */
export const [UserContext, useUser] =
  createRequiredContext<User>('UserContext');
