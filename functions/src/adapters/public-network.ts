import { lookup } from 'node:dns';
import type { Network } from '../context';
import { GATEWAY_TIMEOUT_MS } from './gateway-request';

export const publicNetwork: Network = {
  lookup,
  allowedPrivateAddresses: [],
  async loadCertificateChain(url) {
    // A redirect would lead away from the URL that the caller validated.
    const response = await fetch(url, { redirect: 'error', signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS) });
    if (!response.ok) throw new Error(`Certificate chain download failed with status ${response.status}`);
    return response.text();
  },
};
