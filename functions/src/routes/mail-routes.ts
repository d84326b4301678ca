import type { Request } from 'express';
import {
  checkRecipientEndpoint,
  receiveMailEndpoint,
  reportOversizedMailEndpoint,
  UNKNOWN_RECIPIENT_CODE,
} from '@/domain/api/mail-endpoints';
import type { Source } from '@/domain/source';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import { getBearerToken } from '../http/authenticate';
import { implementRawRoute, type Route } from '../http/route';
import { isSameSecret } from '../identifiers';
import { reportRefusal } from '../services/inbound/accept-events';
import { readSourceBody } from '../services/inbound/source-request';
import { findSourceByToken } from '../services/sources/source-credentials';

/** Authenticates the relay, then finds the source. The address matches in any letter case and with a `+tag`. */
async function getRecipientSource(context: ServerContext, request: Request, address: string): Promise<Source> {
  if (!isSameSecret(getBearerToken(request) ?? '', context.config.mailRelaySecret)) {
    throw new ApiError(401, 'unauthenticated', 'Send the mail relay secret as a Bearer token');
  }
  const [, token, domain] = /^([^+@]+)(?:\+[^@]*)?@(.+)$/.exec(address.toLowerCase()) ?? [];
  const isInboundDomain = domain === context.config.inboundMailDomain.toLowerCase();
  const match = token && isInboundDomain ? await findSourceByToken(context.db, token) : null;
  if (match?.source.kind !== 'email') throw new ApiError(404, UNKNOWN_RECIPIENT_CODE, 'No source has this address');
  return match.source;
}

export const mailRoutes: Route[] = [
  implementRawRoute(checkRecipientEndpoint, async ({ context, params, request, response }) => {
    await getRecipientSource(context, request, params.address);
    response.status(checkRecipientEndpoint.status).end();
  }),

  implementRawRoute(receiveMailEndpoint, async ({ context, params, request, response }) => {
    const source = await getRecipientSource(context, request, params.address);
    const message = await readSourceBody(context, source, request);
    // All functions share one bundle. Only this route needs the MIME and HTML libraries, so only it loads them.
    const { receiveMail } = await import('../services/inbound/receive-mail');
    response.status(receiveMailEndpoint.status).json(await receiveMail(context, source, message));
  }),

  implementRawRoute(reportOversizedMailEndpoint, async ({ context, params, request, response }) => {
    await reportRefusal(context, await getRecipientSource(context, request, params.address), 'mail_too_large');
    response.status(reportOversizedMailEndpoint.status).end();
  }),
];
