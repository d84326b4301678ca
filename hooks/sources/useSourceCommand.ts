import type { Endpoint } from '@/domain/api/endpoint';
import { getSourceEndpoint, listSourcesEndpoint } from '@/domain/api/source-endpoints';
import { useApiCommand } from '@/lib/api/useApiCommand';

/** Calls an endpoint that changes a source, and reloads the screens that show it. */
export function useSourceCommand<E extends Endpoint>(endpoint: E, options?: Parameters<typeof useApiCommand<E>>[1]) {
  return useApiCommand(endpoint, { invalidates: [listSourcesEndpoint, getSourceEndpoint], ...options });
}
