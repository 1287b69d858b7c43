import { z } from 'zod';
import { commonProblems, defineEndpoint } from '../api';

const unsubscribeRoute = {
  path: '/v1/digest/unsubscribe',
  access: 'public',
  query: z.object({ token: z.string().max(100) }),
  download: true,
} as const;

/** Changes nothing, because mail scanners follow every link. */
export const getUnsubscribePageEndpoint = defineEndpoint({
  ...unsubscribeRoute,
  method: 'GET',
  summary: 'Show the page that confirms unsubscribing from the daily digest',
});

export const unsubscribeEndpoint = defineEndpoint({
  ...unsubscribeRoute,
  method: 'POST',
  summary: 'Turn the daily digest off (RFC 8058 one-click)',
  // RFC 8058 allows a URL-encoded or a multipart body. It is constant, so it is not parsed.
  upload: { maxBytes: 4096, tooLargeProblem: commonProblems.invalidRequest },
});
