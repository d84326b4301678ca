import type { RecordedSend } from '@/dev/server/recording-senders';
import { getSourcesCollection } from '@/domain/collections';
import type { Member } from '@/domain/member';
import { SECOND_MS } from '@/domain/primitives';
import type { Severity } from '@/domain/severity';
import type { Source } from '@/domain/source';
import type { SendResult } from '@/functions/src/adapters/senders';
import type { ServerContext } from '@/functions/src/context';
import { runTransaction } from '@/functions/src/db/run-transaction';
import { ApiError } from '@/functions/src/http/api-error';
import { getTeamAlert } from '@/functions/src/services/alerts/alert-documents';
import { acknowledgeAlert } from '@/functions/src/services/alerts/alert-status';
import { toMemberActor } from '@/functions/src/services/alerts/audit';
import { ingestEvents } from '@/functions/src/services/alerts/ingest-events';
import { setDuty } from '@/functions/src/services/duty/duty-sessions';
import { listActiveMembers } from '@/functions/src/services/teams/members';
import { removeMember } from '@/functions/src/services/teams/remove-member';
import { runTask } from '@/functions/src/tasks/run-task';
import { tasksCollection } from '@/functions/src/tasks/task';
import { PipelineDriver } from '../pipeline-driver';
import type { TestServer } from '../test-server';
import { createWorker, WorkerCrash } from './crashing-worker';
import { findViolations, type Observations, type Violation } from './invariants';

export type GatewayState = 'working' | 'gateway_timeout' | 'gateway_error' | 'rejected';

/** Each `crashIndex` is one worker, and several in a step run concurrently. An index picks among what exists. */
export type Step =
  | { type: 'event'; severity: Severity; crashIndex: number }
  | { type: 'acknowledge'; alertIndex: number; crashIndexes: number[] }
  | { type: 'duty'; memberIndex: number; onDuty: boolean; crashIndex: number }
  | { type: 'removal'; crashIndex: number }
  | { type: 'gateway'; state: GatewayState }
  /** With no `crashIndexes` the run is skipped, and with several the runs overlap. */
  | { type: 'scheduler'; elapsedSeconds: number; crashIndexes: number[] };

export interface SimulationOptions {
  context?: ServerContext;
  /** Tasks of this type never run, to show that the invariant checks detect it. */
  ignoredTaskType?: string;
}

const RECOVERY_RUN_COUNT = 3;
const RECOVERY_INTERVAL_SECONDS = 31;

/** Drives the real services through workers that crash, and records what callers and gateways observe. */
export class Simulation {
  crashCount = 0;
  private gatewayState: GatewayState = 'working';
  private readonly alertIds: string[] = [];
  private readonly acknowledgedAlertIds = new Set<string>();
  private readonly observations: Observations = {
    acceptedTitles: [],
    deliveredAlertIds: new Set(),
    lateAlertIds: new Set(),
  };

  private constructor(
    private readonly server: TestServer,
    private readonly source: Source,
    private readonly options: SimulationOptions,
  ) {
    server.respondToSend = (send) => this.respondToSend(send);
  }

  static async create(server: TestServer, options: SimulationOptions = {}): Promise<Simulation> {
    const driver = await PipelineDriver.create(server, { memberCount: 5, onDutyCount: 2 });
    await driver.setPolicy([{}, { targetMinutes: 2, channels: ['sms'] }, { recipientSelector: { type: 'team' } }]);
    const { teamId, webhookSourceId } = driver.team;
    return new Simulation(
      server,
      await server.context.db.getRequired(getSourcesCollection(teamId), webhookSourceId),
      options,
    );
  }

  /** Runs `steps`, lets the scheduler recover without faults, and checks the invariants. */
  async run(steps: Step[]): Promise<Violation[]> {
    for (const step of steps) await this.runStep(step);
    this.gatewayState = 'working';
    for (let runIndex = 0; runIndex < RECOVERY_RUN_COUNT; runIndex += 1) {
      await this.runScheduler(RECOVERY_INTERVAL_SECONDS, [Infinity]);
    }
    this.server.takeSends();
    return findViolations(this.server.context.db, this.source.teamId, this.observations);
  }

  private respondToSend({ alertId }: RecordedSend): SendResult {
    if (alertId && this.acknowledgedAlertIds.has(alertId)) this.observations.lateAlertIds.add(alertId);
    if (this.gatewayState !== 'working') return { status: 'failed', failure: this.gatewayState };
    if (alertId) this.observations.deliveredAlertIds.add(alertId);
    return { status: 'sent' };
  }

  private async runStep(step: Step): Promise<unknown> {
    switch (step.type) {
      case 'event':
        return this.sendEvent(step.severity, step.crashIndex);
      case 'acknowledge':
        return this.acknowledgeConcurrently(step.alertIndex, step.crashIndexes);
      case 'duty':
        return this.changeDuty(step.memberIndex, step.onDuty, step.crashIndex);
      case 'removal':
        return this.removeResponder(step.crashIndex);
      case 'gateway':
        return (this.gatewayState = step.state);
      case 'scheduler':
        return this.runScheduler(step.elapsedSeconds, step.crashIndexes);
    }
  }

  /** Resolves with undefined when the caller gets no success: the worker crashed or refused. */
  private async invokeWorker<Result>(crashIndex: number, operation: (context: ServerContext) => Promise<Result>) {
    const worker = createWorker(this.options.context ?? this.server.context, crashIndex);
    const result = await operation(worker.context).catch((error) => {
      if (!(error instanceof WorkerCrash || error instanceof ApiError)) throw error;
    });
    if (worker.hasCrashed()) this.crashCount += 1;
    return worker.hasCrashed() ? undefined : result;
  }

  /** In a fixed order, since ids are random. */
  private async listMembers(): Promise<Member[]> {
    const members = await listActiveMembers(this.server.context.db, this.source.teamId);
    return members.sort((member, other) => member.email.localeCompare(other.email));
  }

  /** The sender retries an event that got no answer, as monitoring tools do. */
  private async sendEvent(severity: Severity, crashIndex: number): Promise<void> {
    const title = `Event ${this.observations.acceptedTitles.length + 1}`;
    const events = [{ action: 'trigger' as const, title, severity, redeliveryKey: title }];
    const ingest = (context: ServerContext) =>
      ingestEvents(context, { source: this.source, origin: 'webhook', events });
    const response = (await this.invokeWorker(crashIndex, ingest)) ?? (await ingest(this.server.context));
    this.observations.acceptedTitles.push(title);
    this.alertIds.push(...response.alertIds);
  }

  private async acknowledgeConcurrently(alertIndex: number, crashIndexes: number[]): Promise<void> {
    const alertId = this.alertIds[alertIndex % this.alertIds.length];
    if (!alertId) return;
    const members = (await this.listMembers()).slice(0, crashIndexes.length);
    const responses = await Promise.all(
      members.map((member, index) =>
        this.invokeWorker(crashIndexes[index] ?? Infinity, (context) =>
          runTransaction(context, async (transaction) =>
            acknowledgeAlert(
              transaction,
              await getTeamAlert(transaction, member.teamId, alertId),
              toMemberActor(member),
            ),
          ),
        ),
      ),
    );
    if (responses.some(Boolean)) this.acknowledgedAlertIds.add(alertId);
  }

  private async changeDuty(memberIndex: number, onDuty: boolean, crashIndex: number): Promise<void> {
    const members = await this.listMembers();
    const member = members[memberIndex % members.length];
    if (!member) return;
    await this.invokeWorker(crashIndex, (context) =>
      runTransaction(context, (transaction) => setDuty(transaction, member.id, onDuty)),
    );
  }

  private async removeResponder(crashIndex: number): Promise<void> {
    const responder = (await this.listMembers()).find(({ role }) => role === 'responder');
    if (!responder) return;
    await this.invokeWorker(crashIndex, (context) =>
      runTransaction(context, (transaction) =>
        removeMember(transaction, { teamId: responder.teamId, userId: responder.id }),
      ),
    );
  }

  private async runScheduler(elapsedSeconds: number, crashIndexes: number[]): Promise<void> {
    const { clock, context } = this.server;
    clock.set(new Date(clock.now().getTime() + elapsedSeconds * SECOND_MS));
    const dueTasks = await context.db.query(tasksCollection, (query) => query.where('dueAt', '<=', clock.now()));
    const taskIds = dueTasks.filter(({ type }) => type !== this.options.ignoredTaskType).map(({ id }) => id);
    await Promise.all(
      crashIndexes.map((crashIndex) =>
        this.invokeWorker(crashIndex, async (workerContext) => {
          for (const taskId of taskIds) await runTask(workerContext, taskId);
        }),
      ),
    );
  }
}
