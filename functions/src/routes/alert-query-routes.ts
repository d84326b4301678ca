import {
  getAlertEndpoint,
  listAlertsEndpoint,
  listAnnotationsEndpoint,
  listAuditEntriesEndpoint,
  listDeliveriesEndpoint,
  toAlertResource,
} from '@/domain/api/alert-endpoints';
import {
  getAlertsCollection,
  getAnnotationsCollection,
  getAuditCollection,
  getDeliveriesCollection,
} from '@/domain/collections';
import { listPage } from '../db/list-page';
import { implementRoute } from '../http/route';
import { getTeamAlert } from '../services/alerts/alert-documents';

export const alertQueryRoutes = [
  implementRoute(listAlertsEndpoint, async ({ context: { db }, caller, query: { status, ...pageQuery } }) => {
    const page = await listPage(db, getAlertsCollection(caller.teamId), pageQuery, (query) =>
      (status ? query.where('status', '==', status) : query).orderBy('createdAt', 'desc'),
    );
    return { ...page, items: page.items.map(toAlertResource) };
  }),

  implementRoute(getAlertEndpoint, async ({ context: { db }, caller, params }) =>
    toAlertResource(await getTeamAlert(db, caller.teamId, params.alertId)),
  ),

  implementRoute(listAuditEntriesEndpoint, async ({ context: { db }, caller, params, query: pageQuery }) => {
    const { teamId, id } = await getTeamAlert(db, caller.teamId, params.alertId);
    return listPage(db, getAuditCollection(teamId, id), pageQuery, (query) => query.orderBy('at'));
  }),

  implementRoute(listAnnotationsEndpoint, async ({ context: { db }, caller, params, query: pageQuery }) => {
    const { teamId, id } = await getTeamAlert(db, caller.teamId, params.alertId);
    return listPage(db, getAnnotationsCollection(teamId, id), pageQuery, (query) => query.orderBy('createdAt'));
  }),

  implementRoute(listDeliveriesEndpoint, async ({ context: { db }, caller, params, query: pageQuery }) => {
    const { teamId, id } = await getTeamAlert(db, caller.teamId, params.alertId);
    return listPage(db, getDeliveriesCollection(teamId, id), pageQuery, (query) => query.orderBy('createdAt'));
  }),
];
