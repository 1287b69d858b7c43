import {
  chooseFreePlanEndpoint,
  type Entitlements,
  getEntitlementsEndpoint,
  isEntitlementFresh,
  isPaidStatus,
  type PlanStatus,
} from '@tender-finder/domain/billing';
import { type Instant, MINUTE_MS } from '@tender-finder/domain/time';
import { makeObservable, observableRef, runInAction } from 'mobx';
import pLimit from 'p-limit';
import type { ApiClient } from '../../platform/api/api-client';
import type { Platform } from '../../platform/platform';
import { getUserKeyPrefix } from '../../platform/storage/storage';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

interface EntitlementDependencies extends Pick<
  Platform,
  'storage' | 'deviceClock'
> {
  api: ApiClient;
  userId: string;
}

interface CachedEntitlements extends Entitlements {
  /** On the device's own clock, which a correction from the server does not move. */
  checkedAt: Instant;
}

/** The plans that the server last reported, kept for use offline. */
export class EntitlementStore {
  entitlements: CachedEntitlements | undefined;
  /** The failure of the last refresh, or null. */
  error: unknown = null;
  /** The server has not answered within the cache's lifetime. */
  isStale: boolean;
  private timer: ReturnType<typeof setInterval> | undefined;
  private readonly storageKey: string;
  // One request at a time, so that an older reply never replaces a newer one.
  private readonly runInOrder = pLimit(1);

  constructor(private readonly dependencies: EntitlementDependencies) {
    this.storageKey = `${getUserKeyPrefix(dependencies.userId)}entitlements`;
    this.entitlements = dependencies.storage.get(this.storageKey);
    this.isStale = this.hasCacheExpired();
    makeObservable(this, {
      entitlements: observableRef,
      error: observableRef,
      isStale: observableRef,
    });
  }

  /** Undefined until the server has reported on this company. */
  findStatus(companyId: string | undefined): PlanStatus | undefined {
    const status = this.entitlements?.companies.find(
      ({ id }) => id === companyId,
    )?.status;
    return status && isPaidStatus(status) && this.isStale ? 'none' : status;
  }

  start(): void {
    this.timer = setInterval(() => void this.refresh(), REFRESH_INTERVAL_MS);
    void this.refresh();
  }

  stop(): void {
    clearInterval(this.timer);
    this.timer = undefined;
  }

  /** Never rejects: a failure is kept in `error`. */
  async refresh(): Promise<void> {
    const error = await this.runInOrder(() => this.fetchEntitlements()).then(
      () => null,
      (reason: unknown) => reason,
    );
    runInAction(() => {
      this.error = error;
      this.isStale = this.hasCacheExpired();
    });
  }

  async chooseFreePlan(companyId: string): Promise<void> {
    await this.dependencies.api.call(chooseFreePlanEndpoint, {
      params: { companyId },
    });
    await this.refresh();
  }

  private async fetchEntitlements(): Promise<void> {
    const { api, deviceClock, storage } = this.dependencies;
    const response = await api.call(getEntitlementsEndpoint, {});
    // A reply that arrives after sign-out must not write to the device.
    if (this.timer === undefined) return;
    runInAction(() => {
      this.entitlements = {
        ...response,
        checkedAt: deviceClock.now().toISOString(),
      };
      this.isStale = false;
    });
    storage.set(this.storageKey, this.entitlements);
  }

  private hasCacheExpired(): boolean {
    return (
      this.entitlements !== undefined &&
      !isEntitlementFresh(
        this.entitlements.checkedAt,
        this.dependencies.deviceClock.now(),
      )
    );
  }
}
