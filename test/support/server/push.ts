import { randomBytes } from 'node:crypto';
import { createSession } from '../../../server/features/accounts';
import { registerDevice as storeDevice } from '../../../server/features/notifications';
import type { ServerFixture } from './server-fixture';

/** Start them with `{ now: () => server.clock.now() }`, and give their `settings` to the server. */
export { startPushStandIns } from '../../../dev/stand-ins/push';

/** Signs `user` in on a new phone. Read what it receives with `listPushes(token)`. */
export async function registerDevice(
  server: ServerFixture,
  user: { id: string },
  platform: 'ios' | 'android',
) {
  const session = await createSession(server.dependencies, user.id);
  const token = randomBytes(32).toString('hex');
  await storeDevice(server.dependencies, session, {
    provider: platform === 'ios' ? 'apns' : 'fcm',
    token,
  });
  return { ...session, token };
}
