import type { ServerContext } from '@/functions/src/context';
import { runTransaction } from '@/functions/src/db/run-transaction';
import { createTeam, type CreatedTeam } from '@/functions/src/services/teams/create-team';

/** Creates a team as the admin command leaves it: one manager, two sources and no history. */
export function seedEmptyTeam(context: ServerContext): Promise<CreatedTeam> {
  return runTransaction(context, (transaction) =>
    createTeam(transaction, {
      name: 'Harbour IT',
      plan: 'free',
      timeZone: 'Europe/London',
      manager: { displayName: 'Noah Bright', email: 'noah@harbour.example' },
    }),
  );
}
