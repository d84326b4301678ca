import type { SampleTeam } from '@/dev/server/create-sample-team';
import { type AlertResource, listAlertsEndpoint } from '@/domain/api/alert-endpoints';
import { parseRelayConfig } from '@/smtp-relay/src/relay-config';
import { type Relay, startRelay } from '@/smtp-relay/src/start-relay';
import type { TestServer } from '../test-server';

export async function listTeamAlerts(server: TestServer, team: SampleTeam): Promise<AlertResource[]> {
  return (await server.call(team.members[0], listAlertsEndpoint)).items;
}

/** Resolves with the bytes of each attachment of the team's alerts, as a member downloads them. */
export async function downloadAttachments(server: TestServer, team: SampleTeam): Promise<Buffer[]> {
  const headers = { authorization: `Bearer ${team.members[0].apiKey}` };
  const attachments = (await listTeamAlerts(server, team)).flatMap((alert) => alert.attachments);
  return Promise.all(
    attachments.map(async ({ url }) => Buffer.from(await (await fetch(url, { headers })).arrayBuffer())),
  );
}

/** Starts the production relay in front of `server`, on a free loopback port. */
export function startTestRelay(server: TestServer, variables: Record<string, string> = {}): Promise<Relay> {
  const config = parseRelayConfig({
    API_URL: server.apiUrl,
    MAIL_RELAY_SECRET: server.context.config.mailRelaySecret ?? undefined,
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: '0',
    SMTP_TLS: 'off',
    ...variables,
  });
  return startRelay(config, { error: (message: string) => server.context.logger.warn(message) });
}
