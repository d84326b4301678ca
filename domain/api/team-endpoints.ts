import { z } from 'zod';
import { memberSchema, roleSchema } from '../member';
import { createNameSchema, emailSchema } from '../primitives';
import { displayNameSchema } from '../profile';
import { teamSchema } from '../team';
import { defineEndpoint } from './endpoint';
import { createPageSchema, pageQuerySchema } from './pagination';

const MAX_TEAM_NAME_LENGTH = 60;

export const newMemberSchema = z.object({
  email: emailSchema,
  displayName: displayNameSchema,
  role: roleSchema.default('responder'),
});

export const teamSettingsSchema = z.object({
  name: createNameSchema(MAX_TEAM_NAME_LENGTH),
  /** Only the server has the time zone database that decides whether the name exists. */
  timeZone: z.string('Choose a time zone'),
});

export const teamResourceSchema = teamSchema.pick({
  id: true,
  name: true,
  plan: true,
  timeZone: true,
  createdAt: true,
});

const timeZoneOptionSchema = z.object({
  /** An IANA name such as Europe/Berlin. */
  timeZone: z.string(),
  /** Such as "Central European Time". */
  label: z.string(),
  /** The current offset, such as "UTC+01:00". */
  offset: z.string(),
});
export type TimeZoneOption = z.infer<typeof timeZoneOptionSchema>;

export const getTeamEndpoint = defineEndpoint({
  method: 'GET',
  path: '/team',
  summary: 'Get the team',
  access: 'member',
  status: 200,
  response: teamResourceSchema,
});

export const updateTeamEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/team',
  summary: "Change the team's name or time zone. A new time zone regenerates the rotations",
  access: 'manager',
  body: teamSettingsSchema.partial(),
  status: 200,
  response: teamResourceSchema,
});

export const listTimeZonesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/time-zones',
  summary: 'List the time zones that a team can use, in one page',
  access: 'member',
  status: 200,
  response: createPageSchema(timeZoneOptionSchema),
});

export const listMembersEndpoint = defineEndpoint({
  method: 'GET',
  path: '/members',
  summary: 'List the active members',
  access: 'member',
  query: pageQuerySchema,
  status: 200,
  response: createPageSchema(memberSchema),
});

export const getMemberEndpoint = defineEndpoint({
  method: 'GET',
  path: '/members/{userId}',
  summary: 'Get a member, active or removed',
  access: 'member',
  status: 200,
  response: memberSchema,
});

export const addMemberEndpoint = defineEndpoint({
  method: 'POST',
  path: '/members',
  summary: 'Add a member and send the invitation mail',
  access: 'manager',
  requiresSignIn: true,
  body: newMemberSchema,
  status: 201,
  response: memberSchema,
});

export const setMemberRoleEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/members/{userId}',
  summary: "Set a member's role",
  access: 'manager',
  requiresSignIn: true,
  body: z.object({ role: roleSchema }),
  status: 200,
  response: memberSchema,
});

export const removeMemberEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/members/{userId}',
  summary: 'Remove a member. Access ends at once, and history and hours are kept',
  access: 'manager',
  status: 204,
});

export const deleteAccountEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/me',
  summary: "Leave the team and erase the caller's profile",
  access: 'member',
  requiresSignIn: true,
  status: 204,
});
