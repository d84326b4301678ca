import { createHash } from 'node:crypto';
import { formatEndpointPath } from '@/domain/api/endpoint';
import { downloadMediaEndpoint } from '@/domain/api/media-endpoints';
import { MAX_MEDIA_BYTES, type Media } from '@/domain/media';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../db/run-transaction';
import { ApiError } from '../../http/api-error';
import { getMediaCollection, getMediaObjectKey } from './media-collection';
import { detectMediaType } from './media-type';

/** The id is the hash of `bytes`, so a repeated upload or a redelivered mail stores nothing twice. */
export async function storeMedia(
  context: ServerContext,
  { teamId, bytes }: { teamId: string; bytes: Uint8Array },
): Promise<Media> {
  if (bytes.length > MAX_MEDIA_BYTES) throw new ApiError(413, 'file_too_large', 'This file is larger than 10 MB');
  const mediaType = detectMediaType(bytes);
  if (!mediaType) throw new ApiError(415, 'unsupported_file_type', 'Use a JPEG, PNG or WebP photo, or an mp3 file');
  // Not a 503: a client would retry that, and a retry cannot succeed.
  if (!context.objectStore.isConfigured) {
    throw new ApiError(409, 'media_not_configured', 'This server is not set up to store photos or audio');
  }

  const id = createHash('sha256').update(bytes).digest('hex');
  const url = context.config.apiUrl + formatEndpointPath(downloadMediaEndpoint, { mediaId: id });
  const media: Media = { id, ...mediaType, url, sizeBytes: bytes.length };
  // The object is written first, so that no document refers to a missing object.
  await context.objectStore.put(getMediaObjectKey(teamId, id), bytes, media.mime);
  await runTransaction(context, (transaction) => transaction.set(getMediaCollection(teamId), media));
  return media;
}
