import { commonProblems } from '@tender-finder/domain/api';
import type { ApiClient } from '../../platform/api/api-client';
import { ApiError, isProblem } from '../../platform/api/errors';
import type { SessionStore } from './session-store';

/** Calls the API as `userId`, refreshing an expired access token once. */
export function createAuthenticatedApi(
  publicApi: ApiClient,
  session: SessionStore,
  userId: string,
): ApiClient {
  function assertSignedIn(): void {
    if (session.user?.id === userId) return;
    throw new ApiError(
      commonProblems.unauthenticated,
      `User ${userId} is no longer signed in`,
    );
  }

  async function callWithToken<Result>(
    sendRequest: (accessToken: string) => Promise<Result>,
    rejectedToken?: string,
  ): Promise<Result> {
    const accessToken = await session.getAccessToken(rejectedToken);
    // One user's queued edits must never be sent as another's.
    assertSignedIn();
    try {
      return await sendRequest(accessToken);
    } catch (error) {
      if (rejectedToken || !isProblem(error, commonProblems.unauthenticated))
        throw error;
      return callWithToken(sendRequest, accessToken);
    }
  }

  return {
    async call(endpoint, input, options) {
      const result = await callWithToken((accessToken) =>
        publicApi.call(endpoint, input, { ...options, accessToken }),
      );
      // Data that arrives after sign-out would be cached on the erased device.
      if (result !== undefined) assertSignedIn();
      return result;
    },
  };
}
