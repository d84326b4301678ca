import { z } from 'zod';
import { escalationLevelSchema } from './escalation-policy';
import { dateTimeSchema } from './primitives';
import { severitySchema } from './severity';

export const MAX_TITLE_LENGTH = 200;
export const MAX_TEXT_LENGTH = 4000;
export const MAX_CATEGORY_LENGTH = 40;
export const MAX_PARAM_COUNT = 200;
export const MAX_PARAM_KEY_LENGTH = 200;
export const MAX_PARAM_VALUE_LENGTH = 1000;
export const DEFAULT_CATEGORY = 'General';

export const alertStatusSchema = z.enum(['open', 'acknowledged', 'closed']);
export type AlertStatus = z.infer<typeof alertStatusSchema>;

export const audienceSchema = z.enum(['team', 'on_duty']);
export type Audience = z.infer<typeof audienceSchema>;

const originSchema = z.enum(['webhook', 'email', 'voice_assistant', 'app', 'api']);
export type Origin = z.infer<typeof originSchema>;

export const attachmentSchema = z.object({
  id: z.string(),
  alertId: z.string(),
  kind: z.enum(['audio', 'image']),
  mime: z.string(),
  url: z.string(),
  sizeBytes: z.int(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

/** Stored as pairs: Firestore refuses empty and `__x__` map keys, and reads dots as path separators. */
export const alertParamSchema = z.object({ key: z.string(), value: z.string() });
export type AlertParam = z.infer<typeof alertParamSchema>;

export const alertSchema = z.object({
  id: z.string(),
  teamId: z.string(),
  title: z.string(),
  text: z.string(),
  severity: severitySchema,
  category: z.string(),
  audience: audienceSchema,
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  attachments: z.array(attachmentSchema),
  params: z.array(alertParamSchema),

  origin: originSchema,
  sourceId: z.string().nullable(),
  /** The name of the source, or of the member who raised the alert, at that time. */
  sourceName: z.string(),
  createdBy: z.string().nullable(),
  createdAt: dateTimeSchema,
  dedupKey: z.string().nullable(),
  occurrenceCount: z.int(),
  lastOccurredAt: dateTimeSchema,
  /** Set on a readiness test, which notifies this member only and never escalates. */
  testUserId: z.string().nullable(),

  status: alertStatusSchema,
  /** Null on an alert that its source acknowledged. */
  ackBy: z.string().nullable(),
  ackAt: dateTimeSchema.nullable(),
  /** Null on an alert that its source closed. */
  closedBy: z.string().nullable(),
  closedAt: dateTimeSchema.nullable(),
  assigneeId: z.string().nullable(),
  /** The pending "Remind me" time of each member who asked for one. */
  reminders: z.array(z.object({ userId: z.string(), remindAt: dateTimeSchema })),

  /** The policy's levels when the alert was created, so that an edit leaves running escalations alone. */
  escalationLevels: z.array(escalationLevelSchema),
  escalationLevel: z.int(),
  nextEscalationAt: dateTimeSchema.nullable(),
  isEscalationExhausted: z.boolean(),
  /** True while the latest attempt, widened to the whole team on every channel, reached nobody. */
  isUndeliverable: z.boolean(),
  /** Set while the source's maintenance window withholds notifications. */
  suppressedUntil: dateTimeSchema.nullable(),
  notifiedUserIds: z.array(z.string()),
  viewedUserIds: z.array(z.string()),
  /** The digits that identify this alert in a reply to a text message. */
  replyCode: z.string(),
});
export type Alert = z.infer<typeof alertSchema>;

/** The fields of an alert that nobody has been notified of, viewed or handled yet. */
export function createInitialAlertState(createdAt: Date) {
  return {
    createdAt,
    attachments: [],
    occurrenceCount: 1,
    lastOccurredAt: createdAt,
    status: 'open',
    ackBy: null,
    ackAt: null,
    closedBy: null,
    closedAt: null,
    assigneeId: null,
    reminders: [],
    escalationLevel: 1,
    nextEscalationAt: null,
    isEscalationExhausted: false,
    isUndeliverable: false,
    notifiedUserIds: [],
    viewedUserIds: [],
  } satisfies Partial<Alert>;
}

/** The member who is responsible for the alert, if any. */
export function getAlertOwnerId(alert: Pick<Alert, 'assigneeId' | 'ackBy'>): string | null {
  return alert.assigneeId ?? alert.ackBy;
}
