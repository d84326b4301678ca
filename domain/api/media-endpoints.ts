import { z } from 'zod';
import { mediaSchema } from '../media';
import { idSchema } from '../primitives';
import { getAlertEndpoint } from './alert-endpoints';
import { defineEndpoint } from './endpoint';

export const uploadMediaEndpoint = defineEndpoint({
  method: 'POST',
  path: '/media',
  summary: 'Store a JPEG, PNG, WebP or mp3 file of up to 10 MB; the request body is the file',
  access: 'member',
  requestContentType: 'application/octet-stream',
  status: 201,
  response: mediaSchema,
});

export const downloadMediaEndpoint = defineEndpoint({
  method: 'GET',
  path: '/media/{mediaId}',
  summary: "Download one of the team's files, whole or by HTTP Range",
  access: 'member',
  status: 200,
  responseContentType: 'application/octet-stream',
});

export const attachPhotoEndpoint = defineEndpoint({
  method: 'POST',
  path: '/alerts/{alertId}/attachments',
  summary: 'Attach an uploaded photo to an alert that the caller raised',
  access: 'member',
  body: z.object({ mediaId: idSchema }),
  status: 200,
  response: getAlertEndpoint.response,
});
