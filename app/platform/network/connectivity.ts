import { type Clock, SECOND_MS } from '@tender-finder/domain/time';
import { makeAutoObservable } from 'mobx';

// When one route times out while others answer, the API seems to come back
// again and again. Refreshing each time would defeat every backoff.
const MIN_API_RECONNECT_INTERVAL_MS = 30 * SECOND_MS;

/** Whether the API can be reached, from the device's radio and the last request. */
export class Connectivity {
  /** Increases when coming back online calls for a refresh. */
  reconnectCount = 0;
  private isDeviceConnected = true;
  private wasApiReached = true;
  private lastApiReconnectMs = -Infinity;

  constructor(private readonly clock: Clock) {
    makeAutoObservable<this, 'clock'>(this, { clock: false });
  }

  get isOnline(): boolean {
    return this.isDeviceConnected && this.wasApiReached;
  }

  setDeviceConnected(isConnected: boolean): void {
    if (isConnected && !this.isOnline) this.reconnectCount++;
    this.isDeviceConnected = isConnected;
    this.wasApiReached = true;
  }

  setApiReached(wasReached: boolean): void {
    const nowMs = this.clock.now().getTime();
    const hasReconnected = wasReached && !this.wasApiReached;
    this.wasApiReached = wasReached;
    if (
      hasReconnected &&
      nowMs - this.lastApiReconnectMs >= MIN_API_RECONNECT_INTERVAL_MS
    ) {
      this.lastApiReconnectMs = nowMs;
      this.reconnectCount++;
    }
  }
}
