import type { PushAddress } from '@tender-finder/domain/notifications';
import type { ServerDependencies } from '../../server/dependencies';
import { createSession } from '../../server/features/accounts';
import { registerDevice } from '../../server/features/notifications';

const SAMPLE_DEVICES: PushAddress[] = [
  { provider: 'apns', token: '0123456789abcdef'.repeat(4) },
  { provider: 'fcm', token: 'sample-android-device:0123456789abcdef' },
];

/** An iPhone and an Android phone that exist only in the push stand-ins. */
export async function createSampleDevices(
  dependencies: ServerDependencies,
  userId: string,
): Promise<void> {
  for (const address of SAMPLE_DEVICES) {
    const session = await createSession(dependencies, userId);
    await registerDevice(dependencies, session, address);
  }
}
