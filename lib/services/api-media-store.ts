import { File } from 'expo-file-system';
import { formatEndpointPath } from '@/domain/api/endpoint';
import { downloadMediaEndpoint, uploadMediaEndpoint } from '@/domain/api/media-endpoints';
import { MINUTE_MS } from '@/domain/primitives';
import type { ApiClient } from '@/lib/api/api-client';
import { ApiError } from '@/lib/api/api-error';
import { getMediaId, type MediaStore } from './media-store';

/** Allows for a photo of 500 kB at 50 kbit/s. */
const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

const readDeviceFile = async (uri: string): Promise<BodyInit> => new File(uri).bytes();

/** The status is not retryable, since a file that the system evicted from the cache does not return. */
function throwMissingFileError(): never {
  throw new ApiError(410, {
    code: 'file_missing',
    message: "The photo is no longer on this phone, so it wasn't sent.",
  });
}

export function createApiMediaStore(api: ApiClient, readFile = readDeviceFile): MediaStore {
  return {
    async upload({ uri, mime }) {
      const content = await readFile(uri).catch(throwMissingFileError);
      const { url, sizeBytes } = await api.call(uploadMediaEndpoint, {
        rawBody: { content, contentType: mime },
        timeoutMs: UPLOAD_TIMEOUT_MS,
      });
      return { url, sizeBytes };
    },

    // Members write their own `photoUrl`. Only the id is taken from `url`, so the ID token reaches no other host.
    async get(url) {
      const path = formatEndpointPath(downloadMediaEndpoint, { mediaId: getMediaId(url) });
      return { uri: api.apiUrl + path, headers: await api.getAuthHeaders() };
    },
  };
}
