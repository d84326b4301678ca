import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import type { Endpoint, ResponseOutput } from '@/domain/api/endpoint';
import { generateId } from '@/lib/generate-id';
import { useServices } from '@/lib/services/app-services';
import { showToast } from '@/lib/stores/toast-store';
import type { ApiRequest } from './api-client';
import { getErrorMessage, isRetryableError } from './api-error';

interface CommandOptions<E extends Endpoint> {
  /** Endpoints whose `useApiQuery` results the command changes. */
  invalidates?: Endpoint[];
  onSuccess?(response: ResponseOutput<E>, request: ApiRequest<E>): void;
  /** Defaults to a toast. */
  onError?(error: Error, request: ApiRequest<E>): void;
}

function showErrorToast(error: Error): void {
  showToast(getErrorMessage(error), { tone: 'error' });
}

/** Calls an endpoint that changes data. Repeating a request whose outcome is unknown reuses its idempotency key. */
export function useApiCommand<E extends Endpoint>(endpoint: E, options: CommandOptions<E> = {}) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const keysByRequest = useRef(new Map<string, string>());
  const { invalidates = [], onSuccess, onError = showErrorToast } = options;

  async function sendCommand(request: ApiRequest<E>) {
    const requestJson = JSON.stringify(request);
    const idempotencyKey = keysByRequest.current.get(requestJson) ?? generateId();
    keysByRequest.current.delete(requestJson);
    try {
      return await api.call(endpoint, { idempotencyKey, ...request });
    } catch (error) {
      if (isRetryableError(error)) keysByRequest.current.set(requestJson, idempotencyKey);
      throw error;
    }
  }

  return useMutation({
    mutationFn: sendCommand,
    onError,
    onSuccess: async (response, request) => {
      await Promise.all(invalidates.map(({ path }) => queryClient.invalidateQueries({ queryKey: [path] })));
      onSuccess?.(response, request);
    },
  });
}
