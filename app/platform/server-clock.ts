import { type Clock, SECOND_MS } from '@tender-finder/domain/time';
import { action, makeObservable, observable } from 'mobx';
import type { Storage } from './storage/storage';

const OFFSET_KEY = 'clockOffsetMs';
// Smaller differences are network latency.
const MIN_CORRECTION_MS = 2 * SECOND_MS;

/** The device's clock, corrected by the last time that the server reported. */
export class ServerClock implements Clock {
  offsetMs: number;

  constructor(
    private readonly deviceClock: Clock,
    private readonly storage: Storage,
  ) {
    this.offsetMs = storage.get<number>(OFFSET_KEY) ?? 0;
    makeObservable(this, { offsetMs: observable, synchronize: action });
  }

  now(): Date {
    return new Date(this.deviceClock.now().getTime() + this.offsetMs);
  }

  synchronize(serverTime: string): void {
    const offsetMs = Date.parse(serverTime) - this.deviceClock.now().getTime();
    if (Math.abs(offsetMs - this.offsetMs) < MIN_CORRECTION_MS) return;
    this.offsetMs = offsetMs;
    this.storage.set(OFFSET_KEY, offsetMs);
  }
}
