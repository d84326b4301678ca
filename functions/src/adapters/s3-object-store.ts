import { AwsClient } from 'aws4fetch';
import type { ObjectStore } from './object-store';

export interface S3Config {
  /** Path style (`https://host/bucket`) or virtual-hosted style (`https://bucket.host`). */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
  timeoutMs?: number;
}

/** Longer than a gateway's timeout, since one request transfers up to 10 MB. */
const STORE_TIMEOUT_MS = 8000;

async function readErrorCode(response: Response): Promise<string> {
  return /<Code>(\w+)<\/Code>/.exec(await response.text())?.[1] ?? 'no error code';
}

export function createS3ObjectStore({
  bucketUrl,
  timeoutMs = STORE_TIMEOUT_MS,
  ...credentials
}: S3Config): ObjectStore {
  const client = new AwsClient({ ...credentials, service: 's3' });

  /** Resolves with null when `key` does not exist. A missing bucket is an error. */
  async function requestObject(method: string, key: string, init: RequestInit = {}): Promise<Uint8Array | null> {
    const url = `${bucketUrl.replace(/\/$/, '')}/${key.split('/').map(encodeURIComponent).join('/')}`;
    const signal = AbortSignal.timeout(timeoutMs);
    // Not client.fetch: it passes the signal through an intermediate Request, whose garbage collection drops it.
    const sendRequest = async () => fetch(await client.sign(url, { ...init, method }), { signal });
    const firstResponse = await sendRequest();
    // S3 expects its clients to retry a server error.
    const response = firstResponse.status >= 500 ? await sendRequest() : firstResponse;
    if (response.ok) return new Uint8Array(await response.arrayBuffer());
    const errorCode = await readErrorCode(response);
    if (errorCode === 'NoSuchKey') return null;
    throw new Error(`S3 ${method} of key ${key} failed with status ${response.status} (${errorCode})`);
  }

  return {
    isConfigured: true,
    async put(key, bytes, mime) {
      await requestObject('PUT', key, { headers: { 'Content-Type': mime }, body: new Uint8Array(bytes) });
    },
    get: (key, range) =>
      requestObject('GET', key, range && { headers: { Range: `bytes=${range.start}-${range.end}` } }),
    async delete(key) {
      await requestObject('DELETE', key);
    },
  };
}
