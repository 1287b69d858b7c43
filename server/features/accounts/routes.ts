import type { CookieSerializeOptions } from '@fastify/cookie';
import {
  changePasswordEndpoint,
  confirmEmailEndpoint,
  getUserEndpoint,
  refreshSessionEndpoint,
  requestEmailConfirmationEndpoint,
  requestPasswordResetEndpoint,
  resetPasswordEndpoint,
  revokeOtherSessionsEndpoint,
  type Session,
  signInEndpoint,
  signOutEndpoint,
  signUpEndpoint,
  type TokenTransport,
} from '@tender-finder/domain/accounts';
import { commonProblems } from '@tender-finder/domain/api';
import { SECOND_MS } from '@tender-finder/domain/time';
import type { FastifyReply } from 'fastify';
import type { Context } from '../../platform/context';
import { defineRoute, ProblemError, type Route } from '../../platform/http';
import { consumeRateLimit } from '../../platform/rate-limit';
import type { AccessTokens } from './access-tokens';
import { changePassword } from './account-changes';
import {
  confirmEmail,
  requestEmailCode,
  resetPassword,
} from './email-verification';
import { getUser } from './queries';
import { accountRateLimits } from './rate-limits';
import {
  type IssuedSession,
  revokeOtherSessions,
  revokeSession,
  rotateSession,
} from './sessions';
import { signIn } from './sign-in';
import { signUp } from './sign-up';

const REFRESH_COOKIE_NAME = 'refresh_token';

interface AccountsContext extends Context {
  accessTokens: AccessTokens;
  config: { publicUrl: string };
}

export function createAccountRoutes(
  context: AccountsContext,
  onTokenIssued: (userId: string, ipAddress: string) => Promise<void>,
): Route[] {
  const { db, accessTokens, config } = context;
  const cookieOptions: CookieSerializeOptions = {
    httpOnly: true,
    sameSite: 'strict',
    secure: config.publicUrl.startsWith('https:'),
    path: '/v1/auth',
  };

  async function presentSession(
    reply: FastifyReply,
    session: IssuedSession,
    transport: TokenTransport,
  ): Promise<Session> {
    await onTokenIssued(session.userId, reply.request.ip);
    const accessToken = accessTokens.sign(session);
    const user = await getUser(db, session.userId);
    if (transport === 'body')
      return { accessToken, user, refreshToken: session.refreshToken };

    reply.setCookie(REFRESH_COOKIE_NAME, session.refreshToken, {
      ...cookieOptions,
      maxAge: session.lifetimeMs / SECOND_MS,
    });
    return { accessToken, user };
  }

  return [
    defineRoute(signUpEndpoint, async ({ body, request, reply }) => {
      await consumeRateLimit(
        context,
        accountRateLimits.accountRequestsByIp,
        request.ip,
      );
      return presentSession(
        reply,
        await signUp(context, body),
        body.tokenTransport,
      );
    }),

    defineRoute(signInEndpoint, async ({ body, request, reply }) => {
      const session = await signIn(context, body, request.ip);
      return presentSession(reply, session, body.tokenTransport);
    }),

    defineRoute(refreshSessionEndpoint, async ({ body, request, reply }) => {
      const session = await rotateSession(
        context,
        body.refreshToken ?? request.cookies[REFRESH_COOKIE_NAME] ?? '',
      );
      if (!session) {
        throw new ProblemError(
          commonProblems.unauthenticated,
          'refreshToken is invalid, expired or revoked',
        );
      }
      return presentSession(
        reply,
        session,
        body.refreshToken ? 'body' : 'cookie',
      );
    }),

    defineRoute(signOutEndpoint, async ({ body, request, reply }) => {
      await revokeSession(
        db,
        body.refreshToken ?? request.cookies[REFRESH_COOKIE_NAME] ?? '',
      );
      reply.clearCookie(REFRESH_COOKIE_NAME, cookieOptions);
    }),

    defineRoute(requestPasswordResetEndpoint, async ({ body, request }) => {
      await consumeRateLimit(
        context,
        accountRateLimits.accountRequestsByIp,
        request.ip,
      );
      await requestEmailCode(context, body.email, 'reset_password');
    }),

    defineRoute(resetPasswordEndpoint, async ({ body, request, reply }) => {
      await consumeRateLimit(
        context,
        accountRateLimits.accountRequestsByIp,
        request.ip,
      );
      return presentSession(
        reply,
        await resetPassword(context, body),
        body.tokenTransport,
      );
    }),

    defineRoute(requestEmailConfirmationEndpoint, async ({ caller }) => {
      const { email } = await getUser(db, caller.userId);
      await requestEmailCode(context, email, 'confirm_email');
    }),

    defineRoute(confirmEmailEndpoint, async ({ body, caller }) => {
      await confirmEmail(context, caller.userId, body.code);
      return getUser(db, caller.userId);
    }),

    defineRoute(getUserEndpoint, ({ caller }) => getUser(db, caller.userId)),

    defineRoute(changePasswordEndpoint, ({ caller, body }) =>
      changePassword(context, caller, body),
    ),

    defineRoute(revokeOtherSessionsEndpoint, ({ caller }) =>
      revokeOtherSessions(db, caller),
    ),
  ];
}
