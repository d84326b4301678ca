import { randomInt, randomUUID } from 'node:crypto';
import { membersCollection } from '@/domain/collections';
import type { Member, Role } from '@/domain/member';
import { runTransaction } from '@/functions/src/db/run-transaction';
import { addMember } from '@/functions/src/services/teams/add-member';
import type { TestServer } from '../test-server';

export type SampleCaller = Member & { idToken: string };

export function generateEmail(): string {
  return `${randomUUID()}@callers.example`;
}

export function generatePhone(): string {
  return `+49151${randomInt(20_000_000, 30_000_000)}`;
}

/** Adds a signed-in member with a phone number. */
export async function addCaller(server: TestServer, teamId: string, role: Role): Promise<SampleCaller> {
  const member = await runTransaction(server.context, async (transaction) => {
    const newMember = await addMember(transaction, { teamId, role, email: generateEmail(), displayName: 'Sam Rivera' });
    const phone = generatePhone();
    transaction.update(membersCollection, newMember.id, { phone });
    return { ...newMember, phone };
  });
  return { ...member, ...(await server.signIn({ userId: member.id })) };
}
