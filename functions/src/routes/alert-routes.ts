import type { Alert } from '@/domain/alert';
import {
  acknowledgeAlertEndpoint,
  annotateAlertEndpoint,
  assignAlertEndpoint,
  closeAlertEndpoint,
  createAlertEndpoint,
  createTestAlertEndpoint,
  escalateAlertEndpoint,
  remindAlertEndpoint,
  setAlertLocationEndpoint,
  toAlertResource,
  viewAlertEndpoint,
} from '@/domain/api/alert-endpoints';
import { getAlertsCollection, teamsCollection } from '@/domain/collections';
import type { Member } from '@/domain/member';
import { replaceLoneSurrogates } from '@/domain/text';
import type { Transaction } from '../db/transaction';
import { ApiError, createFieldError } from '../http/api-error';
import { implementRoute } from '../http/route';
import { getTeamAlert, updateAlert } from '../services/alerts/alert-documents';
import { acknowledgeAlert, closeAlert } from '../services/alerts/alert-status';
import { toMemberActor } from '../services/alerts/audit';
import { createAlert, createTestAlert } from '../services/alerts/create-alert';
import { annotateAlert, assignAlert, escalateNow, recordView, remindMember } from '../services/alerts/work-items';

/** Reads the team alongside, since most commands need it next and `transaction` keeps what it has read. */
async function loadAlert(transaction: Transaction, { teamId }: Member, alertId: string): Promise<Alert> {
  const [alert] = await Promise.all([
    getTeamAlert(transaction, teamId, alertId),
    transaction.get(teamsCollection, teamId),
  ]);
  return alert;
}

export const alertRoutes = [
  implementRoute(createAlertEndpoint, async ({ transaction, caller, body }) => {
    const storedAlert = body.id ? await transaction.get(getAlertsCollection(caller.teamId), body.id) : null;
    if (storedAlert?.createdBy === caller.id && storedAlert.title === body.title) return toAlertResource(storedAlert);
    if (storedAlert) throw createFieldError('id', 'Another alert has this id');

    const alert = await createAlert(
      transaction,
      {
        ...body,
        teamId: caller.teamId,
        origin: caller.credential === 'api_key' ? 'api' : 'app',
        lat: body.lat ?? null,
        lon: body.lon ?? null,
        params: Object.entries(body.params).map(([key, value]) => ({
          key: replaceLoneSurrogates(key),
          value: String(value),
        })),
      },
      toMemberActor(caller),
    );
    return toAlertResource(alert);
  }),

  implementRoute(createTestAlertEndpoint, async ({ transaction, caller, body }) =>
    toAlertResource(await createTestAlert(transaction, caller, body.severity)),
  ),

  implementRoute(acknowledgeAlertEndpoint, async ({ transaction, caller, params }) => {
    const alert = await loadAlert(transaction, caller, params.alertId);
    return toAlertResource(await acknowledgeAlert(transaction, alert, toMemberActor(caller)));
  }),

  implementRoute(closeAlertEndpoint, async ({ transaction, caller, params }) => {
    const alert = await loadAlert(transaction, caller, params.alertId);
    return toAlertResource(await closeAlert(transaction, alert, toMemberActor(caller)));
  }),

  implementRoute(assignAlertEndpoint, async ({ transaction, caller, params, body }) => {
    const alert = await loadAlert(transaction, caller, params.alertId);
    return toAlertResource(await assignAlert(transaction, alert, body.userId, toMemberActor(caller)));
  }),

  implementRoute(escalateAlertEndpoint, async ({ transaction, caller, params }) => {
    const alert = await loadAlert(transaction, caller, params.alertId);
    return toAlertResource(await escalateNow(transaction, alert, toMemberActor(caller)));
  }),

  implementRoute(annotateAlertEndpoint, async ({ transaction, caller, params, body }) => {
    const alert = await loadAlert(transaction, caller, params.alertId);
    return annotateAlert(transaction, alert, body, toMemberActor(caller));
  }),

  implementRoute(remindAlertEndpoint, async ({ transaction, caller, params, body }) => {
    const alert = await getTeamAlert(transaction, caller.teamId, params.alertId);
    return toAlertResource(await remindMember(transaction, alert, caller, body.minutes));
  }),

  implementRoute(viewAlertEndpoint, async ({ transaction, caller, params, body }) => {
    const alert = await getTeamAlert(transaction, caller.teamId, params.alertId);
    return toAlertResource(await recordView(transaction, alert, caller, body.viewedAt));
  }),

  implementRoute(setAlertLocationEndpoint, async ({ transaction, caller, params, body }) => {
    const alert = await getTeamAlert(transaction, caller.teamId, params.alertId);
    if (alert.createdBy !== caller.id) {
      throw new ApiError(403, 'creator_required', 'Only the member who raised this alert can set its location');
    }
    return toAlertResource(updateAlert(transaction, alert, body));
  }),
];
