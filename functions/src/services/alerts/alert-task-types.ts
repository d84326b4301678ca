import { z } from 'zod';
import { defineTaskType } from '../../tasks/task';

const alertPayloadSchema = z.object({ teamId: z.string(), alertId: z.string() });

export const escalationTaskType = defineTaskType('escalation', alertPayloadSchema);
export const suppressionEndTaskType = defineTaskType('suppression_end', alertPayloadSchema);
export const ownerReminderTaskType = defineTaskType('owner_reminder', alertPayloadSchema);
export const reminderTaskType = defineTaskType('reminder', alertPayloadSchema.extend({ userId: z.string() }));
export const repeatTaskType = defineTaskType(
  'repeat',
  alertPayloadSchema.extend({ userId: z.string(), repeatNumber: z.int() }),
);
