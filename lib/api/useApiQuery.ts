import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import type { Endpoint, ResponseOutput } from '@/domain/api/endpoint';
import { useServices } from '@/lib/services/app-services';
import type { ApiRequest } from './api-client';

/** Reads a GET endpoint. `useApiCommand` invalidates the result by the endpoint's path. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  request: ApiRequest<E>,
  options: Omit<UseQueryOptions<ResponseOutput<E>>, 'queryKey' | 'queryFn'> = {},
) {
  const { api } = useServices();
  return useQuery({ ...options, queryKey: [endpoint.path, request], queryFn: () => api.call(endpoint, request) });
}
