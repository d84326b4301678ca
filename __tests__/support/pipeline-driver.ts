import type { SampleMember, SampleTeam, SampleTeamOptions } from '@/dev/server/create-sample-team';
import {
  type AlertResource,
  createAlertEndpoint,
  getAlertEndpoint,
  listAuditEntriesEndpoint,
  listDeliveriesEndpoint,
} from '@/domain/api/alert-endpoints';
import type { BodyInput } from '@/domain/api/endpoint';
import { updatePolicyEndpoint } from '@/domain/api/policy-endpoints';
import { getShiftsCollection, membersCollection } from '@/domain/collections';
import { HOUR_MS } from '@/domain/primitives';
import type { Member } from '@/domain/member';
import { createShift, type Shift } from '@/domain/shift';
import { runTransaction } from '@/functions/src/db/run-transaction';
import { generateId } from '@/functions/src/identifiers';
import { describeSends } from './set-up-test-server';
import type { TestServer } from './test-server';

type PolicyInput = BodyInput<typeof updatePolicyEndpoint>;
type LevelInput = Partial<Omit<PolicyInput['levels'][number], 'level'>>;

/** A team of three for tests of the alert pipeline: Ana manages it and, by default, is the one on duty. */
export class PipelineDriver {
  readonly ana: SampleMember;
  readonly ben: SampleMember;
  readonly mara: SampleMember;

  private constructor(
    private readonly server: TestServer,
    readonly team: SampleTeam,
  ) {
    const [ana, ben, mara] = team.members;
    if (!ben || !mara) throw new Error(`expected 3 members, got memberCount=${team.members.length}`);
    [this.ana, this.ben, this.mara] = [ana, ben, mara];
  }

  static async create(server: TestServer, options?: SampleTeamOptions): Promise<PipelineDriver> {
    return new PipelineDriver(server, await server.createTeam(options));
  }

  /** A level defaults to one minute of push to the alert's audience. */
  async setPolicy(levels: LevelInput[], settings?: Omit<PolicyInput, 'levels'>): Promise<void> {
    const numberedLevels = levels.map((level, index) => ({
      level: index + 1,
      targetMinutes: 1,
      channels: ['push' as const],
      ...level,
    }));
    await this.server.call(this.ana, updatePolicyEndpoint, { body: { levels: numberedLevels, ...settings } });
  }

  raiseAlert(fields?: Partial<BodyInput<typeof createAlertEndpoint>>): Promise<AlertResource> {
    return this.server.call(this.mara, createAlertEndpoint, { body: { title: 'Pump 4 stopped', ...fields } });
  }

  /** Raises an alert as a test's starting point, and takes its first notifications. */
  async arrangeAlert(fields?: Partial<BodyInput<typeof createAlertEndpoint>>): Promise<{ alertId: string }> {
    const { id } = await this.raiseAlert(fields);
    this.server.takeSends();
    return { alertId: id };
  }

  getAlert(params: { alertId: string }): Promise<AlertResource> {
    return this.server.call(this.ana, getAlertEndpoint, { params });
  }

  async getAuditEntries(params: { alertId: string }) {
    return (await this.server.call(this.ana, listAuditEntriesEndpoint, { params, query: { limit: 200 } })).items;
  }

  async getAuditActions(params: { alertId: string }): Promise<string[]> {
    return (await this.getAuditEntries(params)).map(({ action }) => action);
  }

  async getDeliveries(params: { alertId: string }) {
    return (await this.server.call(this.ana, listDeliveriesEndpoint, { params })).items;
  }

  /** Takes the sends, as sorted lines such as "push Ana". */
  takeSends(): string[] {
    return describeSends(this.server.takeSends(), this.team);
  }

  updateMember({ userId }: SampleMember, fields: Partial<Member>): Promise<void> {
    return runTransaction(this.server.context, (transaction) => transaction.update(membersCollection, userId, fields));
  }

  /** By default a primary shift from an hour ago to an hour from now. */
  addShift(
    { userId, teamId }: SampleMember,
    fields: Partial<Pick<Shift, 'start' | 'end' | 'tier'>> = {},
  ): Promise<void> {
    const nowMs = this.server.clock.now().getTime();
    const { start = new Date(nowMs - HOUR_MS), end = new Date(nowMs + HOUR_MS), tier = 'primary' } = fields;
    const shift = createShift({ id: generateId(), teamId, userId, start, end, tier });
    return runTransaction(this.server.context, (transaction) => transaction.create(getShiftsCollection(teamId), shift));
  }
}
