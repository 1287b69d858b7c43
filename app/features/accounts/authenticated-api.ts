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
  async function getAccessToken(rejectedToken?: string): Promise<string> {
    const accessToken = await session.getAccessToken(rejectedToken);
    // One user's queued edits must never be sent as another's.
    if (session.user?.id !== userId) {
      throw new ApiError(
        commonProblems.unauthenticated,
        `User ${userId} is no longer signed in`,
      );
    }
    return accessToken;
  }

  return {
    async call(endpoint, input, options) {
      const accessToken = await getAccessToken();
      try {
        return await publicApi.call(endpoint, input, {
          ...options,
          accessToken,
        });
      } catch (error) {
        if (!isProblem(error, commonProblems.unauthenticated)) throw error;
        return publicApi.call(endpoint, input, {
          ...options,
          accessToken: await getAccessToken(accessToken),
        });
      }
    },
  };
}
