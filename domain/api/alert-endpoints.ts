import { z } from 'zod';
import {
  type Alert,
  alertSchema,
  alertStatusSchema,
  audienceSchema,
  DEFAULT_CATEGORY,
  MAX_PARAM_COUNT,
  MAX_PARAM_KEY_LENGTH,
  MAX_PARAM_VALUE_LENGTH,
  MAX_TEXT_LENGTH,
} from '../alert';
import { alertTitleSchema, categoryNameSchema } from '../alert-presets';
import { annotationSchema, MAX_ANNOTATION_LENGTH } from '../annotation';
import { auditEntrySchema } from '../audit-entry';
import { deliverySchema } from '../delivery';
import { MAX_REMINDER_MINUTES } from '../escalation-policy';
import { idSchema, isoDateTimeSchema } from '../primitives';
import { severitySchema } from '../severity';
import { defineEndpoint } from './endpoint';
import { createPageSchema, pageQuerySchema } from './pagination';

const alertResourceSchema = alertSchema.extend({ params: z.record(z.string(), z.string()) });
export type AlertResource = z.infer<typeof alertResourceSchema>;

export function toAlertResource(alert: Alert): AlertResource {
  return { ...alert, params: Object.fromEntries(alert.params.map(({ key, value }) => [key, value])) };
}

export function fromAlertResource(resource: AlertResource): Alert {
  return { ...resource, params: Object.entries(resource.params).map(([key, value]) => ({ key, value })) };
}

const locationSchema = z.object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) });

const paramsInputSchema = z
  .record(
    z.string().max(MAX_PARAM_KEY_LENGTH),
    z.union([z.string().max(MAX_PARAM_VALUE_LENGTH), z.number(), z.boolean()]),
  )
  .refine((params) => Object.keys(params).length <= MAX_PARAM_COUNT, `Send at most ${MAX_PARAM_COUNT} params`);

export const newAlertFieldsSchema = z.object({
  title: alertTitleSchema,
  text: z.string().trim().max(MAX_TEXT_LENGTH, `Use at most ${MAX_TEXT_LENGTH} characters`).default(''),
  severity: severitySchema.default('major'),
  category: categoryNameSchema.default(DEFAULT_CATEGORY),
  audience: audienceSchema.default('on_duty'),
});

export const annotationInputSchema = z.object({
  /** A client that queues the annotation chooses its id. */
  id: idSchema.optional(),
  text: z
    .string()
    .trim()
    .min(1, 'Write a note')
    .max(MAX_ANNOTATION_LENGTH, `Use at most ${MAX_ANNOTATION_LENGTH} characters`),
});

const alertCommand = { method: 'POST', access: 'member', status: 200, response: alertResourceSchema } as const;
const alertList = { method: 'GET', access: 'member', status: 200, query: pageQuerySchema } as const;

export const listAlertsEndpoint = defineEndpoint({
  ...alertList,
  path: '/alerts',
  summary: 'List alerts, newest first',
  query: pageQuerySchema.extend({ status: alertStatusSchema.optional() }),
  response: createPageSchema(alertResourceSchema),
});

export const getAlertEndpoint = defineEndpoint({
  method: 'GET',
  path: '/alerts/{alertId}',
  summary: 'Get an alert',
  access: 'member',
  status: 200,
  response: alertResourceSchema,
});

export const createAlertEndpoint = defineEndpoint({
  ...alertCommand,
  path: '/alerts',
  summary: 'Raise an alert',
  status: 201,
  body: newAlertFieldsSchema
    .extend({
      /** A client that queues the alert chooses its id, so that later actions can refer to it. */
      id: idSchema.optional(),
      lat: locationSchema.shape.lat.nullish(),
      lon: locationSchema.shape.lon.nullish(),
      params: paramsInputSchema.default({}),
    })
    .refine(({ lat, lon }) => typeof lat === typeof lon, { path: ['lon'], error: 'Send both lat and lon, or neither' }),
});

export const createTestAlertEndpoint = defineEndpoint({
  ...alertCommand,
  path: '/me/test-alert',
  summary: 'Raise a test alert that notifies only the caller',
  status: 201,
  body: z.object({ severity: severitySchema.default('critical') }),
});

export const acknowledgeAlertEndpoint = defineEndpoint({
  ...alertCommand,
  path: '/alerts/{alertId}/acknowledge',
  summary: 'Acknowledge an alert; the first acknowledgement wins',
});

export const closeAlertEndpoint = defineEndpoint({
  ...alertCommand,
  path: '/alerts/{alertId}/close',
  summary: 'Close an alert',
});

export const viewAlertEndpoint = defineEndpoint({
  ...alertCommand,
  path: '/alerts/{alertId}/view',
  summary: 'Record that the caller opened an alert, which stops its critical repeat for the caller',
  /** A client that queues the view says when it happened. The default is now. */
  body: z.object({ viewedAt: isoDateTimeSchema.optional() }),
});

export const assignAlertEndpoint = defineEndpoint({
  ...alertCommand,
  path: '/alerts/{alertId}/assign',
  summary: 'Assign an alert to a member, who is notified',
  body: z.object({ userId: idSchema }),
});

export const escalateAlertEndpoint = defineEndpoint({
  ...alertCommand,
  path: '/alerts/{alertId}/escalate',
  summary: 'Move an open alert to its next level now',
});

export const remindAlertEndpoint = defineEndpoint({
  ...alertCommand,
  path: '/alerts/{alertId}/remind',
  summary: 'Remind the caller of an acknowledged alert',
  body: z.object({ minutes: z.int().min(1).max(MAX_REMINDER_MINUTES) }),
});

export const setAlertLocationEndpoint = defineEndpoint({
  ...alertCommand,
  method: 'PUT',
  path: '/alerts/{alertId}/location',
  summary: 'Attach a position to an alert that the caller raised',
  body: locationSchema,
});

export const annotateAlertEndpoint = defineEndpoint({
  method: 'POST',
  path: '/alerts/{alertId}/annotations',
  summary: 'Add an annotation',
  access: 'member',
  status: 201,
  body: annotationInputSchema,
  response: annotationSchema,
});

export const listAnnotationsEndpoint = defineEndpoint({
  ...alertList,
  path: '/alerts/{alertId}/annotations',
  summary: 'List annotations, oldest first',
  response: createPageSchema(annotationSchema),
});

export const listAuditEntriesEndpoint = defineEndpoint({
  ...alertList,
  path: '/alerts/{alertId}/audit',
  summary: 'List audit entries, oldest first',
  response: createPageSchema(auditEntrySchema),
});

export const listDeliveriesEndpoint = defineEndpoint({
  ...alertList,
  path: '/alerts/{alertId}/deliveries',
  summary: 'List deliveries with their results, oldest first',
  response: createPageSchema(deliverySchema),
});
