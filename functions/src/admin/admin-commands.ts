import { parseArgs } from 'node:util';
import { z } from 'zod';
import { teamSettingsSchema } from '@/domain/api/team-endpoints';
import { teamsCollection } from '@/domain/collections';
import { PLANS, planSchema } from '@/domain/plan';
import { emailSchema, idSchema } from '@/domain/primitives';
import { displayNameSchema } from '@/domain/profile';
import type { ServerContext } from '../context';
import { runTransaction } from '../db/run-transaction';
import { setPlan } from '../services/billing/set-plan';
import { timeZoneSchema } from '../services/duty/time-zone';
import { createTeam } from '../services/teams/create-team';
import { scheduleInvitation } from '../services/teams/invitations';

export const ADMIN_USAGE = `Usage: npm run admin -- <command> [options]

  create-team --name <name> --time-zone <IANA name> --manager-name <name> --manager-email <address> [--plan <plan>]
  set-plan    --team <team id> --plan <plan>
  list-teams

Plans: ${PLANS.join(', ')}. A new team is on the free plan unless --plan is given.`;

/** Resolves with the text to print. */
type AdminAction = (context: ServerContext) => Promise<string>;

function parseOptions<Shape extends z.ZodRawShape>(args: string[], shape: Shape) {
  const options = Object.fromEntries(Object.keys(shape).map((name) => [name, { type: 'string' as const }]));
  const { values } = parseArgs({ args, options });
  const result = z.object(shape).safeParse(values);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return values[name] === undefined ? `--${name} is required` : `--${name}=${values[name]}: ${message}`;
  });
  throw new Error(lines.join('\n'));
}

function parseCreateTeam(args: string[]): AdminAction {
  const options = parseOptions(args, {
    name: teamSettingsSchema.shape.name,
    'time-zone': timeZoneSchema,
    'manager-name': displayNameSchema,
    'manager-email': emailSchema,
    plan: planSchema.default('free'),
  });
  return (context) =>
    runTransaction(context, async (transaction) => {
      const { team, manager } = await createTeam(transaction, {
        name: options.name,
        plan: options.plan,
        timeZone: options['time-zone'],
        manager: { displayName: options['manager-name'], email: options['manager-email'] },
      });
      scheduleInvitation(transaction, team, manager);
      return `Created team ${team.id} (${team.name}, ${team.plan} plan). The invitation to ${manager.email} is queued.`;
    });
}

function parseSetPlan(args: string[]): AdminAction {
  const { team: teamId, plan } = parseOptions(args, { team: idSchema, plan: planSchema });
  return async (context) => {
    const outcome = await runTransaction(context, (transaction) => setPlan(transaction, teamId, plan));
    if (outcome === 'superseded') throw new Error(`plan not changed: teamId=${teamId} has a later billing event`);
    return `Team ${teamId} is now on the ${plan} plan.`;
  };
}

function parseListTeams(args: string[]): AdminAction {
  parseOptions(args, {});
  return async ({ db }) => {
    const teams = await db.query(teamsCollection, (query) => query.orderBy('name'));
    return teams.map(({ id, plan, timeZone, name }) => [id, plan, timeZone, name].join('\t')).join('\n') || 'No teams.';
  };
}

/** Validates the command line without touching the server. Throws an error that names each invalid option. */
export function parseAdminCommand([command, ...args]: string[]): AdminAction {
  switch (command) {
    case 'create-team':
      return parseCreateTeam(args);
    case 'set-plan':
      return parseSetPlan(args);
    case 'list-teams':
      return parseListTeams(args);
    default:
      throw new Error(`unknown command: ${command}\n\n${ADMIN_USAGE}`);
  }
}
