import { formatEndpointPath } from '@/domain/api/endpoint';
import { postPingEndpoint, type SourceDetails } from '@/domain/api/source-endpoints';
import type { Source } from '@/domain/source';
import type { ServerContext } from '../../context';
import { sourceActivityCollection } from './source-activity';
import { formatInboundAddress, formatWebhookUrl, getCredential } from './source-credentials';

/** Adds what only managers may see. */
export async function getSourceDetails({ db, config }: ServerContext, source: Source): Promise<SourceDetails> {
  const [{ token, fieldMapping }, activity] = await Promise.all([
    getCredential(db, source),
    db.get(sourceActivityCollection, source.id),
  ]);
  return {
    ...source,
    address: source.kind === 'email' ? formatInboundAddress(config, token) : formatWebhookUrl(config, token),
    pingUrl: config.apiUrl + formatEndpointPath(postPingEndpoint, { token }),
    fieldMapping,
    lastError: activity?.lastError ?? null,
  };
}
