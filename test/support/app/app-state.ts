import { jest } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls the listeners that the preset's AppState mock recorded and that are still subscribed. */
export async function setAppState(state: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => {
    for (const [index, [eventName, listener]] of [...calls.entries()]) {
      const { remove } = results[index]!.value as { remove: jest.Mock };
      if (eventName === 'change' && remove.mock.calls.length === 0)
        listener(state);
    }
  });
}
