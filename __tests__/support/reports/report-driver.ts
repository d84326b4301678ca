import { createScheduleTeam } from '@/__tests__/support/duty/schedule-driver';
import type { TestServer } from '@/__tests__/support/test-server';
import type { SampleMember, SampleTeamOptions } from '@/dev/server/create-sample-team';
import { setDutyEndpoint } from '@/domain/api/duty-endpoints';
import { getMemberHoursEndpoint } from '@/domain/api/report-endpoints';
import { membersCollection } from '@/domain/collections';
import { getDutySessionsCollection } from '@/domain/duty-session';
import type { Member } from '@/domain/member';
import { DAY_MS, HOUR_MS } from '@/domain/primitives';
import { runTransaction } from '@/functions/src/db/run-transaction';

/** Takes dates in 2027, such as "03-22". */
export const createRange = (from: string, to = from) => ({ from: `2027-${from}`, to: `2027-${to}` });

/** Like `createScheduleTeam`, whose time format it shares. */
export async function createReportTeam(server: TestServer, options: SampleTeamOptions = {}) {
  const team = await createScheduleTeam(server, options);

  async function setDutyAt(member: SampleMember, time: string, onDuty: boolean) {
    team.setClock(time);
    await server.call(member, setDutyEndpoint, { body: { onDuty } });
  }

  return {
    ...team,
    setDutyAt,

    async recordSession(member: SampleMember, start: string, end: string) {
      await setDutyAt(member, start, true);
      await setDutyAt(member, end, false);
    },

    /** Stores `count` one-hour sessions, `intervalMs` apart, the latest of which starts at `latestStart`. */
    storeSessions: ({ teamId, userId }: SampleMember, latestStart: string, count: number, intervalMs = DAY_MS) =>
      runTransaction(server.context, (transaction) => {
        for (let index = 0; index < count; index += 1) {
          const start = new Date(Date.parse(latestStart) - index * intervalMs);
          const end = new Date(start.getTime() + HOUR_MS);
          const session = { id: start.getTime().toString(), teamId, userId, start, end, minutes: 60, correction: null };
          transaction.create(getDutySessionsCollection(teamId), session);
        }
      }),

    getHours: ({ userId }: SampleMember, from: string, to?: string) =>
      server.call(team.ana, getMemberHoursEndpoint, { params: { userId }, query: createRange(from, to) }),

    updateMember: ({ userId }: SampleMember, fields: Partial<Member>) =>
      runTransaction(server.context, (transaction) => transaction.update(membersCollection, userId, fields)),
  };
}

/** Resolves with the number of documents that queries returned while `action` ran. */
export async function countQueriedDocuments(server: TestServer, action: () => Promise<unknown>): Promise<number> {
  const spy = jest.spyOn(server.context.db, 'querySnapshots');
  await action();
  const snapshotLists = await Promise.all(spy.mock.results.map(({ value }) => value));
  spy.mockRestore();
  return snapshotLists.flat().length;
}
