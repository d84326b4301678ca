import { z } from 'zod';
import { channelSchema } from './channel';
import { idSchema } from './primitives';
import { SEVERITIES, severitySchema } from './severity';

export const MAX_LEVEL_COUNT = 5;
export const MAX_TARGET_MINUTES = 240;
export const MAX_REPEAT_COUNT = 10;
export const MAX_REMINDER_MINUTES = 1440;

const recipientSelectorSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('audience') }),
  z.object({ type: z.literal('members'), userIds: z.array(idSchema).min(1, 'Choose at least one member').max(200) }),
  z.object({ type: z.literal('backup') }),
  z.object({ type: z.literal('managers') }),
  z.object({ type: z.literal('team') }),
]);
export type RecipientSelector = z.infer<typeof recipientSelectorSchema>;

const targetMinutesMessage = `Enter 1 to ${MAX_TARGET_MINUTES} minutes`;
const reminderMinutesMessage = `Enter 1 to ${MAX_REMINDER_MINUTES} minutes`;

export const escalationLevelSchema = z.object({
  level: z.int().min(1).max(MAX_LEVEL_COUNT),
  targetMinutes: z.int(targetMinutesMessage).min(1, targetMinutesMessage).max(MAX_TARGET_MINUTES, targetMinutesMessage),
  channels: z.array(channelSchema).min(1, 'Choose at least one channel').max(3),
  recipientSelector: recipientSelectorSchema.default({ type: 'audience' }),
});
export type EscalationLevel = z.infer<typeof escalationLevelSchema>;

export const escalationPolicySchema = z.object({
  levels: z
    .array(escalationLevelSchema)
    .min(1, 'A policy needs at least one level')
    .max(MAX_LEVEL_COUNT, `A policy has at most ${MAX_LEVEL_COUNT} levels`)
    .refine((levels) => levels.every(({ level }, index) => level === index + 1), 'Number the levels 1, 2, 3 in order'),
  /** Alerts of other severities notify level 1 once and do not escalate. */
  severities: z
    .array(severitySchema)
    .max(3)
    .default([...SEVERITIES]),
  /** Reminds the owner of an alert that is still acknowledged after this time. Null turns it off. */
  acknowledgedReminderMinutes: z
    .int(reminderMinutesMessage)
    .min(1, reminderMinutesMessage)
    .max(MAX_REMINDER_MINUTES, reminderMinutesMessage)
    .nullable()
    .default(null),
});
export type EscalationPolicy = z.infer<typeof escalationPolicySchema>;

export const DEFAULT_ESCALATION_POLICY: EscalationPolicy = {
  levels: [
    { level: 1, targetMinutes: 5, channels: ['push'], recipientSelector: { type: 'audience' } },
    { level: 2, targetMinutes: 5, channels: ['push', 'sms'], recipientSelector: { type: 'audience' } },
    { level: 3, targetMinutes: 10, channels: ['push', 'sms', 'voice'], recipientSelector: { type: 'team' } },
  ],
  severities: [...SEVERITIES],
  acknowledgedReminderMinutes: null,
};

/** Returns the level that applies at `levelNumber` (from 1). Past the last level, the last level applies again. */
export function getEscalationLevel(levels: readonly EscalationLevel[], levelNumber: number): EscalationLevel {
  const level = levels[Math.min(levelNumber, levels.length) - 1];
  if (!level) throw new RangeError(`no level for levelNumber=${levelNumber}, levelCount=${levels.length}`);
  return level;
}

/** False once the last level has been repeated MAX_REPEAT_COUNT times. */
export function hasNextLevel(levels: readonly EscalationLevel[], levelNumber: number): boolean {
  return levelNumber < levels.length + MAX_REPEAT_COUNT;
}

/** Level 1 always includes the alert's audience. */
export function getRecipientSelectors(levels: readonly EscalationLevel[], levelNumber: number): RecipientSelector[] {
  const { level, recipientSelector } = getEscalationLevel(levels, levelNumber);
  return level === 1 && recipientSelector.type !== 'audience'
    ? [{ type: 'audience' }, recipientSelector]
    : [recipientSelector];
}
