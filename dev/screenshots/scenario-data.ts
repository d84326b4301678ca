import type { TestServer } from '@/__tests__/support/test-server';
import { seedDemoTeam } from '@/dev/seed/seed-demo-team';
import { seedEmptyTeam } from '@/dev/seed/seed-empty-team';
import { membersCollection, teamsCollection } from '@/domain/collections';
import type { Member } from '@/domain/member';
import { runTransaction } from '@/functions/src/db/run-transaction';
import { formatWebhookUrl } from '@/functions/src/services/sources/source-credentials';
import type { Scenario } from './scenario';

type DemoTeam = Awaited<ReturnType<typeof seedDemoTeam>>;

export interface ScenarioData {
  team: { teamId: string; webhookUrl: string };
  /** The member who signs in. `server.signIn(member)` returns a credential for `server.call`. */
  member: Member & { userId: string };
  /** The demo team with its `members` and `alertIds`. With `team: 'empty'` it is the shared, unrelated one. */
  demo: DemoTeam;
}

async function selectTeam(server: TestServer, scenario: Scenario, sharedDemo: DemoTeam) {
  if (scenario.team === 'empty') {
    const { team, manager, webhookSource } = await seedEmptyTeam(server.context);
    const webhookUrl = formatWebhookUrl(server.context.config, webhookSource.token);
    return { team: { teamId: team.id, webhookUrl }, member: manager, demo: sharedDemo, defaultPlan: team.plan };
  }
  const demo = scenario.team === 'fresh-demo' ? await seedDemoTeam(server.context) : sharedDemo;
  return { team: demo, member: demo.members.ana, demo, defaultPlan: 'standard' as const };
}

/** Sets the plan and the role for every scenario, which also undoes the previous scenario's. */
async function prepareScenarioData(
  server: TestServer,
  scenario: Scenario,
  sharedDemo: DemoTeam,
): Promise<ScenarioData> {
  const { team, member, demo, defaultPlan } = await selectTeam(server, scenario, sharedDemo);
  const role = scenario.role === 'responder' ? 'responder' : 'manager';
  await runTransaction(server.context, (transaction) => {
    transaction.update(teamsCollection, team.teamId, { plan: scenario.plan ?? defaultPlan });
    transaction.update(membersCollection, member.id, { role });
  });
  return { team, demo, member: { ...member, role, userId: member.id } };
}

/** Seeds the shared demo team, and returns the function that prepares each scenario's data. */
export async function seedScenarioData(server: TestServer) {
  const sharedDemo = await seedDemoTeam(server.context);
  const { firestore } = server.context.db;
  const emailClaims = firestore.collection('emailClaims');
  const sharedClaims = (await emailClaims.get()).docs;

  return async (scenario: Scenario) => {
    // Every seed uses the same email addresses, so only the scenario's own team may claim them.
    const batch = firestore.batch();
    (await emailClaims.get()).forEach(({ ref }) => batch.delete(ref));
    if ((scenario.team ?? 'demo') === 'demo') sharedClaims.forEach((claim) => batch.set(claim.ref, claim.data()));
    await batch.commit();
    return prepareScenarioData(server, scenario, sharedDemo);
  };
}
