import { SECOND_MS } from '@tender-finder/domain/time';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { useResumeEffect } from '../use-resume-effect';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // ky retries, and an offline request must fail so that the screen says so.
      queries: {
        retry: false,
        networkMode: 'always',
        staleTime: 30 * SECOND_MS,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Caches server reads in memory. Mount one for each signed-in user. */
export function QueryProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [client] = useState(createQueryClient);
  useEffect(() => () => client.clear(), [client]);
  useResumeEffect(
    useCallback(
      () =>
        void client.refetchQueries(
          { type: 'active', stale: true },
          { cancelRefetch: false },
        ),
      [client],
    ),
  );
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
