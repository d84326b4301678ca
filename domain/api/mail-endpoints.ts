import { z } from 'zod';
import { defineEndpoint } from './endpoint';

/** The error code with which every mail endpoint refuses an address that belongs to no source. */
export const UNKNOWN_RECIPIENT_CODE = 'unknown_recipient';

/** These endpoints take the relay secret as a bearer token, and are served by the `mail` function. */
const mailEndpoint = { access: 'public', status: 204 } as const;

export const checkRecipientEndpoint = defineEndpoint({
  ...mailEndpoint,
  method: 'GET',
  path: '/mail/recipients/{address}',
  summary: 'Check that an inbound address belongs to a source',
});

export const receiveMailEndpoint = defineEndpoint({
  ...mailEndpoint,
  method: 'POST',
  path: '/mail/recipients/{address}/messages',
  summary: 'Deliver a raw mail to an inbound address',
  requestContentType: 'message/rfc822',
  status: 200,
  response: z.object({ alertIds: z.array(z.string()) }),
});

export const reportOversizedMailEndpoint = defineEndpoint({
  ...mailEndpoint,
  method: 'POST',
  path: '/mail/recipients/{address}/oversized',
  summary: 'Report that a mail to an inbound address was refused for its size',
});
