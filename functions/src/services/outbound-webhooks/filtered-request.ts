import { request as requestHttp } from 'node:http';
import { request as requestHttps } from 'node:https';
import type { WebhookResult } from '@/domain/outbound-webhook';
import { SECOND_MS } from '@/domain/primitives';
import type { Network } from '../../context';

const WEBHOOK_TIMEOUT_MS = 10 * SECOND_MS;
/** request-filtering-agent's errors have no code. */
const REFUSED_ADDRESS_MESSAGE = / is not allowed\. Because/;

interface FilteredRequest {
  url: string;
  headers?: Record<string, string>;
  body?: string;
  timeoutMs?: number;
  /** Called for an address that has passed the agent's own checks. False prevents the connection. */
  filter?: () => boolean;
}

function classifyHttpStatus(httpStatus: number): WebhookResult['outcome'] {
  if (httpStatus >= 400) return 'http_error';
  return httpStatus >= 300 ? 'redirect' : 'delivered';
}

/**
 * Posts to a URL that a user supplied. The agent checks the address that the socket is about to connect to, so a host
 * cannot pass with one DNS answer and connect with another. No redirect is followed, and no response body is read.
 */
export async function postFiltered(
  { lookup, allowedPrivateAddresses }: Network,
  { url, headers, body, timeoutMs = WEBHOOK_TIMEOUT_MS, filter }: FilteredRequest,
): Promise<WebhookResult> {
  const { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } = await import('request-filtering-agent');
  const isHttps = new URL(url).protocol === 'https:';
  const Agent = isHttps ? RequestFilteringHttpsAgent : RequestFilteringHttpAgent;
  const agent = new Agent({ allowIPAddressList: allowedPrivateAddresses, filter });
  const sendRequest = isHttps ? requestHttps : requestHttp;
  const signal = AbortSignal.timeout(timeoutMs);

  try {
    const httpStatus = await new Promise<number>((resolve, reject) => {
      const request = sendRequest(url, { method: 'POST', headers, agent, lookup, signal }, (response) => {
        resolve(Number(response.statusCode));
        response.destroy();
      });
      request.on('error', reject).end(body);
    });
    return { outcome: classifyHttpStatus(httpStatus), httpStatus };
  } catch (error) {
    if (REFUSED_ADDRESS_MESSAGE.test(String(error))) return { outcome: 'private_address', httpStatus: null };
    return { outcome: signal.aborted ? 'timeout' : 'unreachable', httpStatus: null };
  }
}

/** Applies the address check of `postFiltered` without connecting. A host that does not resolve is not private. */
export async function isPrivateUrl(network: Network, url: string): Promise<boolean> {
  let hasPassedChecks = false;
  const filter = () => {
    hasPassedChecks = true;
    return false;
  };
  const { outcome } = await postFiltered(network, { url, filter });
  return outcome === 'private_address' && !hasPassedChecks;
}
