import { QueryClient } from '@tanstack/react-query';

/**
 * Requests run whatever the connectivity hint says, and a failure is shown at once with Retry, so that no screen waits
 * on a paused or silently repeated request.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}
