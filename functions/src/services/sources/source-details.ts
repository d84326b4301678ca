import { formatEndpointPath } from '@/domain/api/endpoint';
import { postPingEndpoint, type SourceDetails } from '@/domain/api/source-endpoints';
import type { Source } from '@/domain/source';
import type { ServerConfig, ServerContext } from '../../context';
import { type SourceActivity, sourceActivityCollection } from './source-activity';
import {
  formatInboundAddress,
  formatWebhookUrl,
  getCredential,
  type SourceCredential,
  sourceCredentialsCollection,
} from './source-credentials';

function toSourceDetails(
  config: ServerConfig,
  source: Source,
  { token, fieldMapping }: SourceCredential,
  activity: SourceActivity | null | undefined,
): SourceDetails {
  return {
    ...source,
    address: source.kind === 'email' ? formatInboundAddress(config, token) : formatWebhookUrl(config, token),
    pingUrl: config.apiUrl + formatEndpointPath(postPingEndpoint, { token }),
    fieldMapping,
    lastError: activity?.lastError ?? null,
  };
}

/** Adds what only managers may see. */
export async function getSourceDetails({ db, config }: ServerContext, source: Source): Promise<SourceDetails> {
  const [credential, activity] = await Promise.all([
    getCredential(db, source),
    db.get(sourceActivityCollection, source.id),
  ]);
  return toSourceDetails(config, source, credential, activity);
}

/** Like `getSourceDetails`, in two requests for any number of `sources`. Omits one that was deleted since it was read. */
export async function listSourceDetails(
  { db, config }: ServerContext,
  teamId: string,
  sources: readonly Source[],
): Promise<SourceDetails[]> {
  const sourceIds = sources.map(({ id }) => id);
  const [credentials, activities] = await Promise.all([
    db.query(sourceCredentialsCollection, (query) => query.where('teamId', '==', teamId)),
    db.getMany(sourceActivityCollection, sourceIds),
  ]);
  return sources.flatMap((source) => {
    const credential = credentials.find(({ sourceId }) => sourceId === source.id);
    const activity = activities.find(({ id }) => id === source.id);
    return credential ? toSourceDetails(config, source, credential, activity) : [];
  });
}
