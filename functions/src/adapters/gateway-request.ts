import type { SendFailure } from '@/domain/delivery';
import type { Logger } from '../context';

export const GATEWAY_TIMEOUT_MS = 5000;

export interface GatewayRequest {
  url: string;
  headers: Record<string, string>;
  contentType: string;
  body: string;
  timeoutMs?: number;
}

export type GatewayResponse = { status: 'answered'; body: string } | { status: 'failed'; failure: SendFailure };

function classifyHttpStatus(httpStatus: number): SendFailure {
  return httpStatus >= 500 || httpStatus === 408 || httpStatus === 429 ? 'gateway_error' : 'rejected';
}

/** Posts one request. The timeout includes the response body. The URL is never logged, since it may hold a key. */
export async function postToGateway(
  channel: string,
  { url, headers, contentType, body, timeoutMs = GATEWAY_TIMEOUT_MS }: GatewayRequest,
  logger: Logger,
): Promise<GatewayResponse> {
  const signal = AbortSignal.timeout(timeoutMs);
  const requestHeaders = new Headers(headers);
  if (!requestHeaders.has('Content-Type')) requestHeaders.set('Content-Type', contentType);
  try {
    // A followed redirect would repeat the request as a GET, and its 200 would count as a send.
    const response = await fetch(url, { method: 'POST', headers: requestHeaders, body, signal, redirect: 'manual' });
    const responseBody = await response.text();
    if (response.ok) return { status: 'answered', body: responseBody };
    logger.warn('gateway returned an error status', { channel, httpStatus: response.status });
    return { status: 'failed', failure: classifyHttpStatus(response.status) };
  } catch {
    const failure = signal.aborted ? 'gateway_timeout' : 'gateway_error';
    logger.warn('gateway did not respond', { channel, failure });
    return { status: 'failed', failure };
  }
}
