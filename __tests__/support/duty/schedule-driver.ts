import type { TestServer } from '@/__tests__/support/test-server';
import type { SampleTeamOptions } from '@/dev/server/create-sample-team';
import { createRotationEndpoint } from '@/domain/api/rotation-endpoints';
import { createShiftEndpoint, listShiftsEndpoint } from '@/domain/api/shift-endpoints';
import type { RotationInput } from '@/domain/rotation';
import type { ShiftTier } from '@/domain/shift';

/** Returns the ISO 8601 form of a UTC time in 2027, such as "03-22 08:00". */
export function toIsoTime(time: string): string {
  return `2027-${time.replace(' ', 'T')}:00Z`;
}

export function formatTestTime(time: Date): string {
  return time.toISOString().slice(5, 16).replace('T', ' ');
}

/** Creates a team of Ana (the manager), Ben and Mara, all off duty, with the clock at Monday 03-22 00:00 UTC. */
export async function createScheduleTeam(server: TestServer, options: SampleTeamOptions = {}) {
  server.clock.set(toIsoTime('03-22 00:00'));
  const team = await server.createTeam({ onDutyCount: 0, ...options });
  const [ana, ben, mara] = team.members;
  if (!ben || !mara) throw new Error(`expected memberCount>=3, got ${team.members.length}`);
  const getName = (userId: string) =>
    team.members.find((member) => member.userId === userId)?.displayName.split(' ')[0];
  const rotationBody = {
    name: 'On call',
    userIds: [ana.userId, ben.userId, mara.userId],
    startDate: '2027-03-22',
    handoffTime: '08:00',
    intervalDays: 7,
  };
  const listShifts = async (from: string, to: string) =>
    (await server.call(ana, listShiftsEndpoint, { query: { from: toIsoTime(from), to: toIsoTime(to), limit: 200 } }))
      .items;

  return {
    ...team,
    ana,
    ben,
    mara,
    rotationBody,
    listShifts,

    setClock: (time: string) => server.clock.set(toIsoTime(time)),
    advanceTo: (time: string) => server.advanceTime(Date.parse(toIsoTime(time)) - server.clock.now().getTime()),

    addShift: ({ userId }: { userId: string }, start: string, end: string, tier?: ShiftTier) =>
      server.call(ana, createShiftEndpoint, { body: { userId, start: toIsoTime(start), end: toIsoTime(end), tier } }),

    /** By default Ana, Ben and Mara in weekly turns from Monday 08:00. */
    addRotation: (fields: Partial<RotationInput> = {}) =>
      server.call(ana, createRotationEndpoint, { body: { ...rotationBody, ...fields } }),

    async getShiftAt(time: string) {
      const [shift] = await listShifts(time, '12-31 00:00');
      if (!shift) throw new Error(`no shift at or after time=${time}`);
      return shift;
    },

    /** Resolves with lines such as "Ben for Ana 03-22 12:00 – 03-22 14:00". */
    async describeShifts(from: string, to: string) {
      return (await listShifts(from, to)).map(({ userId, originalUserId, start, end }) => {
        const cover = originalUserId === null ? '' : ` for ${getName(originalUserId)}`;
        return `${getName(userId)}${cover} ${formatTestTime(start)} – ${formatTestTime(end)}`;
      });
    },

    /** Takes every send, and returns sorted lines such as "Ben: title: body" for the pushes whose title matches. */
    takeNotices(titlePattern = /./) {
      const pushes = server.takeSends().flatMap((send) => (send.channel === 'push' ? send : []));
      return pushes
        .filter(({ payload }) => titlePattern.test(payload.title))
        .map(({ userId, payload }) => `${getName(userId)}: ${payload.title}: ${payload.body}`)
        .sort();
    },
  };
}

export type ScheduleTeam = Awaited<ReturnType<typeof createScheduleTeam>>;
