import {
  getUserEndpoint,
  type PasswordResetInput,
  refreshSessionEndpoint,
  resetPasswordEndpoint,
  type Session,
  signInEndpoint,
  type SignInInput,
  signOutEndpoint,
  signUpEndpoint,
  type SignUpInput,
  type TokenTransport,
  type User,
} from '@tender-finder/domain/accounts';
import { commonProblems } from '@tender-finder/domain/api';
import { action, makeObservable, observableRef } from 'mobx';
import type { ApiClient } from '../../platform/api/api-client';
import { ApiError, isProblem } from '../../platform/api/errors';
import type { Platform } from '../../platform/platform';
import { hasUnsentEdits } from '../sync';
import { eraseDeviceData } from './erase-device-data';

const USER_KEY = 'session/user';
const PENDING_REVOCATION_KEY = 'session/hasPendingRevocation';
const REFRESH_TOKEN_NAME = 'refresh-token';
const SESSION_LOCK = 'session';

/** Who is signed in on this device. A stored session stays valid while offline. */
export class SessionStore {
  user: User | null = null;
  private accessToken: string | undefined;

  constructor(private readonly platform: Platform) {
    makeObservable<this, 'reloadUser'>(this, {
      user: observableRef,
      reloadUser: action,
    });
    this.reloadUser();
    platform.storage.subscribeToOtherTabs?.(USER_KEY, () => this.reloadUser());
  }

  signIn(input: SignInInput): Promise<void> {
    return this.openSession((tokenTransport) =>
      this.platform.publicApi.call(signInEndpoint, {
        body: { ...input, tokenTransport },
      }),
    );
  }

  signUp(input: SignUpInput): Promise<void> {
    return this.openSession((tokenTransport) =>
      this.platform.publicApi.call(signUpEndpoint, {
        body: { ...input, tokenTransport },
      }),
    );
  }

  resetPassword(input: PasswordResetInput): Promise<void> {
    return this.openSession((tokenTransport) =>
      this.platform.publicApi.call(resetPasswordEndpoint, {
        body: { ...input, tokenTransport },
      }),
    );
  }

  /** Erases the user's data from the device, unsent edits included, even after a forced sign-out. */
  async signOut(userId: string): Promise<void> {
    const { storage, locks } = this.platform;
    // The lock keeps a refresh in flight from restoring the user.
    await locks.runExclusively(SESSION_LOCK, async () => {
      this.setUser(null);
      storage.set(PENDING_REVOCATION_KEY, true);
      await eraseDeviceData(this.platform, userId);
    });
    await this.retryRevocation();
  }

  /** Tells the server about a sign-out. A failure leaves it pending for the next call. */
  async retryRevocation(): Promise<void> {
    await this.platform.locks
      .runExclusively(SESSION_LOCK, () => this.revokePendingSession())
      .catch(() => undefined);
  }

  /** Ignores a reply that arrives after its user has signed out. */
  updateUser(user: User): void {
    if (user.id === this.user?.id) this.setUser(user);
  }

  /** Learns of a name changed or an address confirmed on another device. Never rejects. */
  async refreshUser(api: ApiClient): Promise<void> {
    await api
      .call(getUserEndpoint, {})
      .then((user) => this.updateUser(user))
      .catch(() => undefined);
  }

  /** Returns the current access token, refreshing it if it is absent or `rejectedToken`. */
  async getAccessToken(rejectedToken?: string): Promise<string> {
    const findUsableToken = (): string | undefined =>
      this.accessToken === rejectedToken ? undefined : this.accessToken;
    return (
      findUsableToken() ??
      this.platform.locks.runExclusively(
        SESSION_LOCK,
        async () => findUsableToken() ?? this.refreshSession(),
      )
    );
  }

  private setUser(user: User | null): void {
    this.platform.storage.set(USER_KEY, user);
    this.reloadUser();
  }

  private reloadUser(): void {
    const user = this.platform.storage.get<User | null>(USER_KEY) ?? null;
    if (user?.id !== this.user?.id) this.accessToken = undefined;
    this.user = user;
  }

  private openSession(
    requestSession: (tokenTransport: TokenTransport) => Promise<Session>,
  ): Promise<void> {
    return this.platform.locks.runExclusively(SESSION_LOCK, async () => {
      // The new refresh token replaces the one that the revocation needs.
      await this.revokePendingSession();
      await this.saveSession(
        await requestSession(this.platform.secrets ? 'body' : 'cookie'),
      );
    });
  }

  private async refreshSession(): Promise<string> {
    const userId = this.user?.id;
    if (!userId)
      throw new ApiError(
        commonProblems.unauthenticated,
        'No user is signed in',
      );
    try {
      const session = await this.platform.publicApi.call(
        refreshSessionEndpoint,
        { body: await this.readRefreshToken() },
      );
      await this.saveSession(session);
      return session.accessToken;
    } catch (error) {
      if (isProblem(error, commonProblems.unauthenticated))
        await this.forceSignOut(userId);
      throw error;
    }
  }

  /** Unsent edits keep the user's data on the device: they replay if the same user returns. */
  private async forceSignOut(userId: string): Promise<void> {
    this.setUser(null);
    if (!hasUnsentEdits(this.platform.storage, userId))
      await eraseDeviceData(this.platform, userId);
  }

  private async saveSession({
    user,
    accessToken,
    refreshToken,
  }: Session): Promise<void> {
    if (refreshToken)
      await this.platform.secrets?.set(REFRESH_TOKEN_NAME, refreshToken);
    this.setUser(user);
    this.accessToken = accessToken;
  }

  /** A browser has no token to read: it sends the cookie. */
  private async readRefreshToken(): Promise<{ refreshToken?: string }> {
    return {
      refreshToken:
        (await this.platform.secrets?.get(REFRESH_TOKEN_NAME)) ?? undefined,
    };
  }

  private async revokePendingSession(): Promise<void> {
    const { storage, publicApi, secrets } = this.platform;
    if (!storage.get<boolean>(PENDING_REVOCATION_KEY)) return;
    await publicApi.call(signOutEndpoint, {
      body: await this.readRefreshToken(),
    });
    await secrets?.remove(REFRESH_TOKEN_NAME);
    storage.remove(PENDING_REVOCATION_KEY);
  }
}
