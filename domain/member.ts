import { z } from 'zod';
import { dateTimeSchema } from './primitives';
import { severitySchema } from './severity';
import { soundSchema } from './sound';

export const roleSchema = z.enum(['responder', 'manager']);
export type Role = z.infer<typeof roleSchema>;

export const memberSchema = z.object({
  id: z.string(),
  teamId: z.string(),
  email: z.string(),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  /** E.164, verified by a code. */
  phone: z.string().nullable(),
  role: roleSchema,
  /** False after removal. The document stays, so that history keeps the member's name. */
  isActive: z.boolean(),
  /** The manual toggle only. `getOnDutyUserIds` decides who is on duty. */
  onDuty: z.boolean(),
  onDutySince: dateTimeSchema.nullable(),
  /** True while at least one of the member's devices can show notifications. */
  isReachable: z.boolean(),
  soundBySeverity: z.record(severitySchema, soundSchema),
  smsEnabled: z.boolean(),
  voiceEnabled: z.boolean(),
  createdAt: dateTimeSchema,
});
export type Member = z.infer<typeof memberSchema>;
