import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { getShiftsCollection, membersCollection } from '@/domain/collections';
import { DAY_MS, HOUR_MS } from '@/domain/primitives';
import type { ServerContext } from '@/functions/src/context';
import { runTransaction } from '@/functions/src/db/run-transaction';
import { storeMedia } from '@/functions/src/services/media/store-media';
import { formatWebhookUrl } from '@/functions/src/services/sources/source-credentials';
import { createAlertSteps } from './alert-steps';
import { COLD_STORE_SCRIPT, createBoilerScript, FILTER_SCRIPT, GATE_SCRIPT, HISTORIAN_SCRIPT } from './current-alerts';
import { createDemoShifts } from './demo-shifts';
import { createDemoTeam } from './demo-team';
import { PAST_ALERT_SCRIPTS } from './past-alerts';
import { createPastContext, replayTimeline } from './timeline';

const TEAM_AGE_MS = 30 * DAY_MS;

/** Creates "Plant maintenance" with a history that ends at `context.clock.now()`. It uses none of `context.senders`. */
export async function seedDemoTeam(context: ServerContext) {
  const now = context.clock.now();
  const team = await runTransaction(createPastContext(context, new Date(now.getTime() - TEAM_AGE_MS)), createDemoTeam);
  const bytes = await readFile(path.join(__dirname, 'burner-alarm.mp3'));
  const recording = await storeMedia(context, { teamId: team.teamId, bytes });

  const boiler = createAlertSteps(team, createBoilerScript(recording));
  const coldStore = createAlertSteps(team, COLD_STORE_SCRIPT);
  const historian = createAlertSteps(team, HISTORIAN_SCRIPT);
  const gate = createAlertSteps(team, GATE_SCRIPT);
  const filter = createAlertSteps(team, FILTER_SCRIPT);
  const pastAlerts = PAST_ALERT_SCRIPTS.map((script) => createAlertSteps(team, script));
  const alertSteps = [boiler, coldStore, historian, gate, filter, ...pastAlerts].flatMap(({ steps }) => steps);

  await runTransaction(context, (transaction) => {
    for (const shift of createDemoShifts(team, now)) transaction.create(getShiftsCollection(team.teamId), shift);
    for (const { id } of [team.members.ana, team.members.jonas]) {
      transaction.update(membersCollection, id, { onDuty: true, onDutySince: new Date(now.getTime() - 3.5 * HOUR_MS) });
    }
  });
  await replayTimeline(context, now, alertSteps);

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
