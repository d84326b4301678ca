import { z } from 'zod';
import { alertParamSchema } from '../alert';
import { fieldMappingSchema } from '../field-mapping';
import { dateTimeSchema, isoDateTimeSchema } from '../primitives';
import { severitySchema } from '../severity';
import {
  MAX_HEARTBEAT_MINUTES,
  sourceErrorSchema,
  sourceKindSchema,
  sourceSchema,
  sourceSettingsSchema,
} from '../source';
import { getAlertEndpoint } from './alert-endpoints';
import { defineEndpoint } from './endpoint';
import { createPageSchema, pageQuerySchema } from './pagination';

const sourceDetailsSchema = sourceSchema.extend({
  /** The inbound address of an `email` source, otherwise the webhook URL. */
  address: z.string(),
  pingUrl: z.string(),
  fieldMapping: fieldMappingSchema.nullable(),
  lastError: sourceErrorSchema.nullable(),
});
export type SourceDetails = z.infer<typeof sourceDetailsSchema>;

const lastPayloadSchema = z.object({
  json: z.string(),
  receivedAt: dateTimeSchema,
  /** The paths that a field mapping can name, with their values. Of a batch, those of its first item. */
  fields: z.array(alertParamSchema),
  /** A field mapping does not apply to such a payload. */
  isBuiltInFormat: z.boolean(),
});
export type LastPayload = z.infer<typeof lastPayloadSchema>;

const eventPreviewSchema = z.union([
  z.object({
    action: z.literal('trigger'),
    title: z.string(),
    text: z.string(),
    severity: severitySchema,
    dedupKey: z.string().nullable(),
  }),
  z.object({ action: z.enum(['acknowledge', 'resolve', 'annotate']), dedupKey: z.string() }),
]);
export type EventPreview = z.infer<typeof eventPreviewSchema>;

const sourceQuery = { method: 'GET', access: 'manager', status: 200 } as const;
/** The response holds no token, so that it can be stored for `Idempotency-Key` replay. */
const sourceCommand = { access: 'manager', status: 200, response: sourceSchema } as const;

export const listSourcesEndpoint = defineEndpoint({
  ...sourceQuery,
  path: '/sources',
  summary: 'List the sources with their addresses, by name',
  query: pageQuerySchema,
  response: createPageSchema(sourceDetailsSchema),
});

export const getSourceEndpoint = defineEndpoint({
  ...sourceQuery,
  path: '/sources/{sourceId}',
  summary: 'Get a source with its address, field mapping and last error',
  response: sourceDetailsSchema,
});

export const createSourceEndpoint = defineEndpoint({
  ...sourceCommand,
  method: 'POST',
  path: '/sources',
  summary: 'Add a source',
  body: sourceSettingsSchema
    .partial({ defaultSeverity: true, defaultCategory: true, defaultAudience: true })
    .extend({ kind: sourceKindSchema.default('webhook') }),
  status: 201,
});

export const updateSourceEndpoint = defineEndpoint({
  ...sourceCommand,
  method: 'PATCH',
  path: '/sources/{sourceId}',
  summary: 'Rename a source or change its defaults',
  body: sourceSettingsSchema.partial(),
});

export const deleteSourceEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/sources/{sourceId}',
  summary: 'Delete a source; its alerts stay',
  access: 'manager',
  status: 204,
});

export const regenerateSourceTokenEndpoint = defineEndpoint({
  ...sourceCommand,
  method: 'POST',
  path: '/sources/{sourceId}/regenerate',
  summary: "Replace a source's token; the previous address stops working at once",
});

export const testSourceEndpoint = defineEndpoint({
  method: 'POST',
  path: '/sources/{sourceId}/test-alert',
  summary: "Raise an alert with a source's defaults, which notifies and escalates like any other",
  access: 'manager',
  status: 201,
  response: getAlertEndpoint.response,
});

export const setHeartbeatEndpoint = defineEndpoint({
  ...sourceCommand,
  method: 'PUT',
  path: '/sources/{sourceId}/heartbeat',
  summary: 'Set how long a source may be silent before an alert is raised; null turns the heartbeat off',
  body: z.object({ timeoutMinutes: z.int().min(1).max(MAX_HEARTBEAT_MINUTES).nullable() }),
});

export const setMaintenanceEndpoint = defineEndpoint({
  ...sourceCommand,
  method: 'PUT',
  path: '/sources/{sourceId}/maintenance',
  summary: "Set the end of a source's maintenance window; null ends it now",
  body: z.object({ until: isoDateTimeSchema.nullable() }),
});

export const setFieldMappingEndpoint = defineEndpoint({
  ...sourceCommand,
  method: 'PUT',
  path: '/sources/{sourceId}/field-mapping',
  summary: "Set a source's field mapping; null removes it",
  body: z.object({ fieldMapping: fieldMappingSchema.nullable() }),
});

export const getLastPayloadEndpoint = defineEndpoint({
  ...sourceQuery,
  path: '/sources/{sourceId}/last-payload',
  summary: "Get a source's last payload",
  response: z.object({ lastPayload: lastPayloadSchema.nullable() }),
});

export const previewFieldMappingEndpoint = defineEndpoint({
  ...sourceQuery,
  path: '/sources/{sourceId}/field-mapping/preview',
  summary: "Get the first event that a field mapping would read from a source's last payload",
  query: fieldMappingSchema,
  response: z.object({ event: eventPreviewSchema.nullable() }),
});

const pingEndpoint = {
  path: '/webhooks/{token}/ping',
  summary: "Reset a source's heartbeat without raising an alert",
  access: 'public',
  status: 200,
  response: z.object({ isHeartbeatEnabled: z.boolean() }),
} as const;

export const postPingEndpoint = defineEndpoint({ ...pingEndpoint, method: 'POST' });
/** For devices that can only request a URL. */
export const getPingEndpoint = defineEndpoint({ ...pingEndpoint, method: 'GET' });
