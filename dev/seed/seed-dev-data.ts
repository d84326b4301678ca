import { z } from 'zod';
import { defineCollection } from '@/domain/collections';
import { roleSchema, type Member } from '@/domain/member';
import type { ServerContext } from '@/functions/src/context';
import { runTransaction } from '@/functions/src/db/run-transaction';
import { formatWebhookUrl } from '@/functions/src/services/sources/source-credentials';
import { seedDemoTeam } from './seed-demo-team';
import { seedEmptyTeam } from './seed-empty-team';

const testLoginSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  email: z.string(),
  role: roleSchema,
  teamName: z.string(),
});
export type TestLogin = z.infer<typeof testLoginSchema>;

/** What the seed created. It is stored with the data, so a restart finds it and seeds nothing twice. */
const seedsCollection = defineCollection(
  'devSeeds',
  z.object({ id: z.string(), webhookToken: z.string(), logins: z.array(testLoginSchema) }),
);
const SEED_ID = 'default';

export interface DevData {
  /** Of the demo team. */
  webhookUrl: string;
  /** The first is the demo team's manager. */
  logins: TestLogin[];
}

function toTestLogin({ id, displayName, email, role }: Member, teamName: string): TestLogin {
  return { userId: id, displayName, email, role, teamName };
}

async function createSeed(context: ServerContext) {
  const demoTeam = await seedDemoTeam(context);
  const emptyTeam = await seedEmptyTeam(context);
  const logins = [
    ...Object.values(demoTeam.members).map((member) => toTestLogin(member, demoTeam.teamName)),
    toTestLogin(emptyTeam.manager, emptyTeam.team.name),
  ];
  const seed = { id: SEED_ID, webhookToken: demoTeam.webhookToken, logins };
  await runTransaction(context, (transaction) => transaction.create(seedsCollection, seed));
  return seed;
}

export async function seedDevData(context: ServerContext): Promise<DevData> {
  const { webhookToken, logins } = (await context.db.get(seedsCollection, SEED_ID)) ?? (await createSeed(context));
  return { webhookUrl: formatWebhookUrl(context.config, webhookToken), logins };
}
