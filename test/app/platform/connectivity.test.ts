import { expect, test } from '@jest/globals';
import { Connectivity } from '../../../app/platform/network/connectivity';
import { createTestClock } from '../../support/test-clock';

test('an API that keeps dropping and returning causes one refresh', () => {
  const connectivity = new Connectivity(createTestClock());

  for (const wasReached of [false, true, false, true])
    connectivity.setApiReached(wasReached);

  expect(connectivity.reconnectCount).toBe(1);
});

test('every reconnection of the device causes a refresh', () => {
  const connectivity = new Connectivity(createTestClock());

  for (const isConnected of [true, false, true, false, true])
    connectivity.setDeviceConnected(isConnected);

  expect(connectivity.reconnectCount).toBe(2);
});
