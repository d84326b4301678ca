import type { Request, Response } from 'express';
import { toAlertResource } from '@/domain/api/alert-endpoints';
import { attachPhotoEndpoint, downloadMediaEndpoint, uploadMediaEndpoint } from '@/domain/api/media-endpoints';
import { MAX_MEDIA_BYTES } from '@/domain/media';
import type { ByteRange } from '../adapters/object-store';
import { ApiError, createNotFoundError } from '../http/api-error';
import { readBody } from '../http/request-body';
import { implementRawRoute, implementRoute } from '../http/route';
import { attachPhoto } from '../services/media/attach-photo';
import { getMediaCollection, getMediaObjectKey } from '../services/media/media-collection';
import { storeMedia } from '../services/media/store-media';

const UNSATISFIABLE_RANGE = -1;

const DOWNLOAD_HEADERS = {
  'Accept-Ranges': 'bytes',
  // The id is the content's hash, so a file never changes. No shared cache may hold it.
  'Cache-Control': 'private, max-age=31536000, immutable',
  'Content-Security-Policy': "default-src 'none'; sandbox",
};

/** Returns undefined for the whole file, which RFC 9110 allows as the answer to malformed or multiple ranges. */
function getRequestedRange(request: Request, response: Response, sizeBytes: number): ByteRange | undefined {
  const ranges = request.range(sizeBytes, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    response.set('Content-Range', `bytes */${sizeBytes}`);
    throw new ApiError(416, 'range_not_satisfiable', `The range is outside the file's ${sizeBytes} bytes`);
  }
  return Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

export const mediaRoutes = [
  implementRawRoute(uploadMediaEndpoint, async ({ context, caller, request, response }) => {
    const bytes = await readBody(request, MAX_MEDIA_BYTES);
    response.status(uploadMediaEndpoint.status).json(await storeMedia(context, { teamId: caller.teamId, bytes }));
  }),

  implementRawRoute(downloadMediaEndpoint, async ({ context, caller, params, request, response }) => {
    const media = await context.db.get(getMediaCollection(caller.teamId), params.mediaId);
    if (!media) throw createNotFoundError('file');
    const range = getRequestedRange(request, response, media.sizeBytes);
    const bytes = await context.objectStore.get(getMediaObjectKey(caller.teamId, media.id), range);
    if (!bytes) throw createNotFoundError('file');

    if (range) response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${media.sizeBytes}`);
    response.set(DOWNLOAD_HEADERS).vary('Authorization').type(media.mime).send(bytes);
  }),

  implementRoute(attachPhotoEndpoint, async ({ transaction, caller, params, body }) =>
    toAlertResource(await attachPhoto(transaction, { member: caller, alertId: params.alertId, mediaId: body.mediaId })),
  ),
];
