import type { SampleMember, SampleTeam } from '@/dev/server/create-sample-team';
import { getSourceEndpoint, setHeartbeatEndpoint, setMaintenanceEndpoint } from '@/domain/api/source-endpoints';
import { MINUTE_MS } from '@/domain/primitives';
import { listTeamAlerts } from '../inbound/inbound-team';
import { PipelineDriver } from '../pipeline-driver';
import { describeSends } from '../set-up-test-server';
import type { TestServer } from '../test-server';

/** A team's webhook source, named "Webhook". Ana manages the team and is on duty; its policy escalates only criticals. */
export class SourceDriver {
  readonly params: { sourceId: string };

  private constructor(
    private readonly server: TestServer,
    readonly team: SampleTeam,
    readonly ana: SampleMember,
    readonly ben: SampleMember,
  ) {
    this.params = { sourceId: team.webhookSourceId };
  }

  static async create(server: TestServer): Promise<SourceDriver> {
    const pipeline = await PipelineDriver.create(server);
    await pipeline.setPolicy([{}], { severities: ['critical'] });
    return new SourceDriver(server, pipeline.team, pipeline.ana, pipeline.ben);
  }

  getSource() {
    return this.server.call(this.ana, getSourceEndpoint, { params: this.params });
  }

  setHeartbeat(timeoutMinutes: number | null) {
    return this.server.call(this.ana, setHeartbeatEndpoint, { params: this.params, body: { timeoutMinutes } });
  }

  /** Lets maintenance end `minutes` from now. Null ends it at once. */
  setMaintenance(minutes: number | null) {
    const until =
      minutes === null ? null : new Date(this.server.clock.now().getTime() + minutes * MINUTE_MS).toISOString();
    return this.server.call(this.ana, setMaintenanceEndpoint, { params: this.params, body: { until } });
  }

  postEvent(event: unknown) {
    return this.server.postWebhook(this.team, event);
  }

  sendPing(request: RequestInit = { method: 'POST' }): Promise<Response> {
    return fetch(`${this.team.webhookUrl}/ping`, request);
  }

  advanceMinutes(minutes: number): Promise<void> {
    return this.server.advanceTime(minutes * MINUTE_MS);
  }

  /** Newest first. */
  listAlerts() {
    return listTeamAlerts(this.server, this.team);
  }

  takeSends(): string[] {
    return describeSends(this.server.takeSends(), this.team);
  }
}
