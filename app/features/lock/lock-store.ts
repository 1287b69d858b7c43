import {
  type ClockReading,
  hasLockTimedOut,
  userSettingsEntity,
} from '@tender-finder/domain/settings';
import { PRODUCT_NAME } from '@tender-finder/domain/text';
import { action, computed, makeObservable, observable } from 'mobx';
import type { AppStateStatus } from 'react-native';
import { UserFacingError } from '../../platform/api/errors';
import type { AuthenticationResult } from '../../platform/biometrics/biometrics';
import type { Platform } from '../../platform/platform';
import type { Replica } from '../sync';

/** Decides when the signed-in app is hidden, and asks the device's owner to open it. */
export class LockStore {
  isLocked: boolean;
  /** False from a locked start until the first unlock. */
  hasOpened: boolean;
  private isForeground = true;
  private isAuthenticating = false;
  private isPromptDue = false;
  private leftForegroundAt: ClockReading | undefined;

  constructor(
    private readonly platform: Pick<Platform, 'biometrics' | 'deviceClock'>,
    private readonly userReplica: Replica,
  ) {
    this.isLocked = this.isEnabled;
    this.hasOpened = !this.isLocked;
    makeObservable<this, 'isForeground' | 'openLock'>(this, {
      isLocked: observable,
      hasOpened: observable,
      isForeground: observable,
      isEnabled: computed,
      isCovered: computed,
      handleAppState: action,
      openLock: action,
    });
  }

  get isSupported(): boolean {
    return this.platform.biometrics !== undefined;
  }

  get isEnabled(): boolean {
    return (
      this.isSupported &&
      this.userReplica.getSingleton(userSettingsEntity).biometricLock
    );
  }

  /** Also true during a short absence, for the app switcher's snapshot. */
  get isCovered(): boolean {
    return this.isLocked || (this.isEnabled && !this.isForeground);
  }

  /** iOS also mounts the app for a background refresh, where no prompt can show. */
  handleLaunch(state: AppStateStatus): void {
    if (state === 'background') this.isPromptDue = true;
    else void this.requestUnlock();
  }

  /** Prompts once per lock: the prompt itself takes the app out of the foreground. */
  handleAppState(state: AppStateStatus): void {
    this.isForeground = state === 'active';
    if (!this.isForeground) {
      this.leftForegroundAt ??= this.readClocks();
      return;
    }
    const hasTimedOut =
      this.leftForegroundAt &&
      hasLockTimedOut(this.leftForegroundAt, this.readClocks());
    this.leftForegroundAt = undefined;
    if (hasTimedOut && this.isEnabled) {
      this.isLocked = true;
      this.isPromptDue = true;
    }
    if (this.isPromptDue) void this.requestUnlock();
    this.isPromptDue = false;
  }

  /** An unprotected device opens: removing its passcode took that passcode. Never rejects. */
  async requestUnlock(): Promise<void> {
    if (!this.isLocked) return;
    const result = await this.authenticateOwner(
      `Desbloquear o ${PRODUCT_NAME}`,
    );
    if (result !== 'refused') this.openLock();
  }

  async setEnabled(isEnabled: boolean): Promise<void> {
    const result = await this.authenticateOwner(
      isEnabled ? 'Ativar o bloqueio' : 'Desativar o bloqueio',
    );
    if (result === 'refused') return;
    if (result === 'unprotected' && isEnabled) {
      throw new UserFacingError(
        'The device has no passcode',
        'Para usar o bloqueio, cadastre antes uma senha ou biometria nos ajustes do aparelho.',
      );
    }
    this.userReplica.updateSingleton(userSettingsEntity, {
      biometricLock: isEnabled,
    });
  }

  private async authenticateOwner(
    promptMessage: string,
  ): Promise<AuthenticationResult> {
    const { biometrics } = this.platform;
    if (!biometrics || this.isAuthenticating) return 'refused';
    this.isAuthenticating = true;
    try {
      return await biometrics.authenticate(promptMessage);
    } catch {
      // Android rejects when no activity is in front. The lock stays closed.
      return 'refused';
    } finally {
      this.isAuthenticating = false;
    }
  }

  private openLock(): void {
    this.isLocked = false;
    this.hasOpened = true;
    // Time spent in the prompt is not an absence.
    this.leftForegroundAt &&= this.readClocks();
  }

  private readClocks(): ClockReading {
    return {
      wallMs: this.platform.deviceClock.now().getTime(),
      monotonicMs: performance.now(),
    };
  }
}
