import type { Alert } from '@/domain/alert';
import type { TriggerEvent } from '@/domain/inbound-event';
import { SECOND_MS } from '@/domain/primitives';
import type { ServerContext } from '@/functions/src/context';
import { runTransaction } from '@/functions/src/db/run-transaction';
import type { Transaction } from '@/functions/src/db/transaction';
import { getTeamAlert } from '@/functions/src/services/alerts/alert-documents';
import { acknowledgeAlert, closeAlert } from '@/functions/src/services/alerts/alert-status';
import { SYSTEM_ACTOR, toMemberActor } from '@/functions/src/services/alerts/audit';
import { createAlert } from '@/functions/src/services/alerts/create-alert';
import { annotateAlert, escalateNow } from '@/functions/src/services/alerts/work-items';
import { acceptEvents } from '@/functions/src/services/inbound/accept-events';
import type { DemoMemberKey, DemoSourceKey, DemoTeam } from './demo-team';
import type { TimelineStep } from './timeline';

type FollowUp = { afterSeconds: number } & (
  | { action: 'recur' | 'escalate' }
  | { action: 'acknowledge' | 'close'; by: DemoMemberKey }
  | { action: 'annotate'; by: DemoMemberKey; text: string }
);

/** An alert, and what happened to it. */
export interface AlertScript {
  ageMs: number;
  from: { source: DemoSourceKey } | { member: DemoMemberKey };
  event: Omit<TriggerEvent, 'action'> & Pick<Alert, 'severity' | 'category' | 'text'>;
  followUps: FollowUp[];
}

/** Resolves with the id of the alert. */
async function raiseAlert(context: ServerContext, team: DemoTeam, { from, event }: AlertScript): Promise<string> {
  if ('member' in from) {
    const { title, text, severity, category } = event;
    const fields = {
      teamId: team.teamId,
      title,
      text,
      severity,
      category,
      audience: 'on_duty',
      origin: 'app',
    } as const;
    const actor = toMemberActor(team.members[from.member]);
    return (await runTransaction(context, (transaction) => createAlert(transaction, fields, actor))).id;
  }
  const {
    alertIds: [alertId],
  } = await acceptEvents(context, {
    source: team.sources[from.source],
    events: [{ ...event, action: 'trigger' }],
  });
  if (!alertId) throw new Error(`the event opened no alert: title=${event.title}`);
  return alertId;
}

function applyFollowUp(transaction: Transaction, team: DemoTeam, alert: Alert, followUp: FollowUp): Promise<unknown> {
  if (!('by' in followUp)) return escalateNow(transaction, alert, SYSTEM_ACTOR);
  const actor = toMemberActor(team.members[followUp.by]);
  switch (followUp.action) {
    case 'acknowledge':
      return acknowledgeAlert(transaction, alert, actor);
    case 'close':
      return closeAlert(transaction, alert, actor);
    case 'annotate':
      return annotateAlert(transaction, alert, { text: followUp.text }, actor);
  }
}

/** Returns the steps that play `script` through the production services. `getAlertId` works once they have run. */
export function createAlertSteps(team: DemoTeam, script: AlertScript) {
  let alertId = '';
  const raiseStep: TimelineStep = {
    ageMs: script.ageMs,
    run: async (context) => (alertId = await raiseAlert(context, team, script)),
  };
  const followUpSteps = script.followUps.map((followUp): TimelineStep => ({
    ageMs: script.ageMs - followUp.afterSeconds * SECOND_MS,
    run: (context) =>
      followUp.action === 'recur'
        ? raiseAlert(context, team, script)
        : runTransaction(context, async (transaction) =>
            applyFollowUp(transaction, team, await getTeamAlert(transaction, team.teamId, alertId), followUp),
          ),
  }));
  return { steps: [raiseStep, ...followUpSteps], getAlertId: () => alertId };
}
