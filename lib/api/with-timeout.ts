import { SECOND_MS } from '@/domain/primitives';
import { createTimeoutError } from './api-error';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** Rejects with a timeout `ApiError`, and aborts the operation's signal, when it takes longer than `timeoutMs`. */
export function withTimeout<Result>(
  operation: (signal: AbortSignal) => Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(createTimeoutError());
      controller.abort();
    }, timeoutMs);
    operation(controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
