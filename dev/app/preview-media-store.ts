import type { ApiClient } from '@/lib/api/api-client';
import { createApiMediaStore } from '@/lib/services/api-media-store';
import type { MediaStore } from '@/lib/services/media-store';

async function fetchBlob(uri: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(uri, { headers });
  if (!response.ok) throw new Error(`GET ${uri} returned status=${response.status}`);
  return response.blob();
}

/** The real store for a browser, which has no file system and whose media elements cannot send headers. */
export function createPreviewMediaStore(api: ApiClient): MediaStore {
  const mediaStore = createApiMediaStore(api, fetchBlob);
  return {
    ...mediaStore,
    async get(url) {
      const { uri, headers } = await mediaStore.get(url);
      return { uri: URL.createObjectURL(await fetchBlob(uri, headers)) };
    },
  };
}
