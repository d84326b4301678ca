import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { getAlertsCollection } from '@/domain/collections';
import { DAY_MS } from '@/domain/primitives';
import type { ServerContext } from '@/functions/src/context';
import { runTransaction } from '@/functions/src/db/run-transaction';
import { storeMedia } from '@/functions/src/services/media/store-media';
import { formatWebhookUrl } from '@/functions/src/services/sources/source-credentials';
import { createAlertSteps } from './alert-steps';
import { createChatSteps, HISTORIAN_CHAT, TEAM_CHAT } from './chat-steps';
import { BOILER_SCRIPT, COLD_STORE_SCRIPT, FILTER_SCRIPT, GATE_SCRIPT, HISTORIAN_SCRIPT } from './current-alerts';
import { createDemoTeam } from './demo-team';
import { PAST_ALERT_SCRIPTS } from './past-alerts';
import { createScheduleSteps } from './schedule-steps';
import { createPastContext, drainDueTasks, replayTimeline } from './timeline';

const TEAM_AGE_MS = 30 * DAY_MS;

async function attachRecording(context: ServerContext, teamId: string, alertId: string): Promise<void> {
  const bytes = await readFile(path.join(__dirname, 'burner-alarm.mp3'));
  const media = await storeMedia(context, { teamId, bytes });
  await runTransaction(context, (transaction) =>
    transaction.update(getAlertsCollection(teamId), alertId, { attachments: [{ ...media, alertId }] }),
  );
}

/** Creates "Plant maintenance" with a history that ends at `context.clock.now()`. It uses none of `context.senders`. */
export async function seedDemoTeam(context: ServerContext) {
  const now = context.clock.now();
  const team = await runTransaction(createPastContext(context, new Date(now.getTime() - TEAM_AGE_MS)), createDemoTeam);

  const boiler = createAlertSteps(team, BOILER_SCRIPT);
  const coldStore = createAlertSteps(team, COLD_STORE_SCRIPT);
  const historian = createAlertSteps(team, HISTORIAN_SCRIPT);
  const gate = createAlertSteps(team, GATE_SCRIPT);
  const filter = createAlertSteps(team, FILTER_SCRIPT);
  const pastAlerts = PAST_ALERT_SCRIPTS.map((script) => createAlertSteps(team, script));
  const alertSteps = [boiler, coldStore, historian, gate, filter, ...pastAlerts].flatMap(({ steps }) => steps);

  await replayTimeline(context, now, [
    ...createScheduleSteps(team, now),
    ...alertSteps,
    ...createChatSteps(team, () => team.teamId, TEAM_CHAT),
    ...createChatSteps(team, historian.getAlertId, HISTORIAN_CHAT),
  ]);
  await attachRecording(context, team.teamId, boiler.getAlertId());
  await drainDueTasks(context, team.teamId);

  return {
    ...team,
    webhookUrl: formatWebhookUrl(context.config, team.webhookToken),
    alertIds: {
      boiler: boiler.getAlertId(),
      coldStore: coldStore.getAlertId(),
      historian: historian.getAlertId(),
      gate: gate.getAlertId(),
      filter: filter.getAlertId(),
    },
  };
}
