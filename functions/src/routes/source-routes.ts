import { toAlertResource } from '@/domain/api/alert-endpoints';
import {
  createSourceEndpoint,
  deleteSourceEndpoint,
  getLastPayloadEndpoint,
  getSourceEndpoint,
  listSourcesEndpoint,
  previewFieldMappingEndpoint,
  regenerateSourceTokenEndpoint,
  setFieldMappingEndpoint,
  setHeartbeatEndpoint,
  setMaintenanceEndpoint,
  testSourceEndpoint,
  updateSourceEndpoint,
} from '@/domain/api/source-endpoints';
import { getSourcesCollection } from '@/domain/collections';
import { MAX_SOURCE_COUNT } from '@/domain/source';
import { listPage } from '../db/list-page';
import { ApiError } from '../http/api-error';
import { implementRoute, type Route } from '../http/route';
import { createSource } from '../services/sources/create-source';
import { deleteSource } from '../services/sources/delete-source';
import { startHeartbeat, stopHeartbeat } from '../services/sources/heartbeats';
import { endMaintenance, startMaintenance } from '../services/sources/maintenance';
import { getLastPayload, previewEvent } from '../services/sources/mapping-preview';
import { getCredential, regenerateToken, sourceCredentialsCollection } from '../services/sources/source-credentials';
import { getSourceDetails, listSourceDetails } from '../services/sources/source-details';
import { getTeamSource, updateSource } from '../services/sources/source-documents';
import { raiseTestAlert } from '../services/sources/test-alert';
import { apiKeyRoutes } from './api-key-routes';
import { outboundWebhookRoutes } from './outbound-webhook-routes';
import { pingRoutes } from './ping-routes';

export const sourceRoutes: Route[] = [
  implementRoute(listSourcesEndpoint, async ({ context, caller, query }) => {
    const collection = getSourcesCollection(caller.teamId);
    const { items, nextCursor } = await listPage(context.db, collection, query, (sources) => sources.orderBy('name'));
    return { items: await listSourceDetails(context, caller.teamId, items), nextCursor };
  }),

  implementRoute(getSourceEndpoint, async ({ context, transaction, caller, params }) =>
    getSourceDetails(context, await getTeamSource(transaction, caller.teamId, params.sourceId)),
  ),

  implementRoute(createSourceEndpoint, async ({ transaction, caller: { teamId }, body }) => {
    if ((await transaction.count(getSourcesCollection(teamId))) >= MAX_SOURCE_COUNT) {
      throw new ApiError(409, 'limit_reached', `A team can have ${MAX_SOURCE_COUNT} sources. Delete one first`);
    }
    return createSource(transaction, { ...body, teamId }).source;
  }),

  implementRoute(updateSourceEndpoint, async ({ transaction, caller, params, body }) =>
    updateSource(transaction, await getTeamSource(transaction, caller.teamId, params.sourceId), body),
  ),

  implementRoute(deleteSourceEndpoint, async ({ transaction, caller, params }) =>
    deleteSource(transaction, await getTeamSource(transaction, caller.teamId, params.sourceId)),
  ),

  implementRoute(regenerateSourceTokenEndpoint, async ({ transaction, caller, params }) => {
    const source = await getTeamSource(transaction, caller.teamId, params.sourceId);
    await regenerateToken(transaction, source);
    return source;
  }),

  implementRoute(testSourceEndpoint, async ({ transaction, caller, params }) => {
    const source = await getTeamSource(transaction, caller.teamId, params.sourceId);
    return toAlertResource(await raiseTestAlert(transaction, source, caller));
  }),

  implementRoute(setHeartbeatEndpoint, async ({ transaction, caller, params, body: { timeoutMinutes } }) => {
    const source = await getTeamSource(transaction, caller.teamId, params.sourceId);
    if (timeoutMinutes === null) return stopHeartbeat(transaction, source);
    return startHeartbeat(transaction, source, timeoutMinutes);
  }),

  implementRoute(setMaintenanceEndpoint, async ({ transaction, caller, params, body: { until } }) => {
    const source = await getTeamSource(transaction, caller.teamId, params.sourceId);
    return until === null ? endMaintenance(transaction, source) : startMaintenance(transaction, source, until);
  }),

  implementRoute(setFieldMappingEndpoint, async ({ transaction, caller, params, body: { fieldMapping } }) => {
    const source = await getTeamSource(transaction, caller.teamId, params.sourceId);
    if (source.kind === 'email') throw new ApiError(409, 'mail_source', 'A mail source has no fields to map');
    const credential = await getCredential(transaction, source);
    transaction.update(sourceCredentialsCollection, credential.id, { fieldMapping });
    return source;
  }),

  implementRoute(getLastPayloadEndpoint, async ({ transaction, caller, params }) => {
    const source = await getTeamSource(transaction, caller.teamId, params.sourceId);
    return { lastPayload: await getLastPayload(transaction, source) };
  }),

  implementRoute(previewFieldMappingEndpoint, async ({ transaction, caller, params, query }) => {
    const source = await getTeamSource(transaction, caller.teamId, params.sourceId);
    const lastPayload = await getLastPayload(transaction, source);
    return { event: lastPayload && previewEvent(source, lastPayload.json, query) };
  }),

  ...pingRoutes,
  ...apiKeyRoutes,
  ...outboundWebhookRoutes,
];
