import { getHealthEndpoint } from '@/domain/api/health-endpoints';
import { MINUTE_MS } from '@/domain/primitives';
import { runTransaction } from '@/functions/src/db/run-transaction';
import { runScheduler } from '@/functions/src/tasks/scheduler';
import { recordSchedulerRun } from '@/functions/src/tasks/scheduler-status';
import { tasksCollection } from '@/functions/src/tasks/task';
import { PipelineDriver } from '../support/pipeline-driver';
import { setUpTestServer } from '../support/set-up-test-server';

const server = setUpTestServer();

function skipTime(durationMs: number): void {
  server.clock.set(new Date(server.clock.now().getTime() + durationMs));
}

test('two overlapping runs escalate an overdue alert once', async () => {
  const driver = await PipelineDriver.create(server);
  await driver.setPolicy([{}, { channels: ['sms'] }]);
  await driver.arrangeAlert();
  skipTime(MINUTE_MS);

  await Promise.all([runScheduler(server.context, 4000), runScheduler(server.context, 4000)]);

  expect(driver.takeSends()).toEqual(['sms Ana']);
});

test('keeps a task that fails, and postpones it', async () => {
  const task = {
    id: 'broken',
    type: 'escalation',
    dueAt: server.clock.now(),
    payload: {},
    attemptCount: 0,
    failureCount: 3,
  };
  await runTransaction(server.context, (transaction) => transaction.create(tasksCollection, task));

  await server.runDueTasks();

  expect(server.takeErrorLogs()).toMatchObject([{ message: 'task failed' }]);
  expect(await server.context.db.get(tasksCollection, 'broken')).toMatchObject({
    dueAt: new Date(task.dueAt.getTime() + 8000),
  });
});

describe('GET /health', () => {
  test('is ok after a scheduler run', async () => {
    await recordSchedulerRun(server.context);

    expect(await server.request(null, getHealthEndpoint)).toMatchObject({ status: 200, body: { status: 'ok' } });
  });

  test('reports a scheduler that has not run for three minutes', async () => {
    await recordSchedulerRun(server.context);
    skipTime(3 * MINUTE_MS);

    const response = await server.request(null, getHealthEndpoint);

    expect(response).toMatchObject({ status: 503, body: { scheduler: { isStalled: true } } });
  });

  test('reports an overdue delivery', async () => {
    const driver = await PipelineDriver.create(server);
    server.respondToSend = () => ({ status: 'failed', failure: 'gateway_error' });
    await driver.arrangeAlert();
    skipTime(MINUTE_MS);
    await recordSchedulerRun(server.context);

    const response = await server.request(null, getHealthEndpoint);

    expect(response).toMatchObject({ status: 503, body: { overdueDeliveryCount: 1 } });
  });

  test('reports a task that keeps failing', async () => {
    const task = { id: 'broken', type: 'escalation', dueAt: server.clock.now(), payload: {} };
    await runTransaction(server.context, (transaction) =>
      transaction.create(tasksCollection, { ...task, attemptCount: 0, failureCount: 0 }),
    );
    await server.advanceTime(MINUTE_MS);
    server.takeErrorLogs();
    await recordSchedulerRun(server.context);

    const response = await server.request(null, getHealthEndpoint);

    expect(response).toMatchObject({ status: 503, body: { failingTaskCount: 1 } });
  });

  test('reports an unconfigured channel', async () => {
    const { senders } = server.context;
    server.context.senders = { ...senders, voice: { ...senders.voice, isConfigured: false } };
    await recordSchedulerRun(server.context);

    const response = await server.request(null, getHealthEndpoint);

    expect(response).toMatchObject({ status: 200, body: { status: 'degraded', unconfiguredChannels: ['voice'] } });
  });
});
