import { GrpcStatus, type WriteBatch } from 'firebase-admin/firestore';
import { Database } from '@/functions/src/db/database';
import { PipelineDriver } from '../support/pipeline-driver';
import { setUpTestServer } from '../support/set-up-test-server';

const server = setUpTestServer();

/** Makes the next commit's call fail with UNKNOWN. */
function failNextCommit({ isApplied }: { isApplied: boolean }): void {
  const { db } = server.context;
  server.context.db = new (class extends Database {
    override async commit(batch: WriteBatch): Promise<void> {
      server.context.db = db;
      if (isApplied) await super.commit(batch);
      throw Object.assign(new Error('the connection was reset'), { code: GrpcStatus.UNKNOWN });
    }
  })(db.firestore);
}

test('accepts and notifies an alert whose commit was applied although its response was lost', async () => {
  const driver = await PipelineDriver.create(server);
  failNextCommit({ isApplied: true });

  const { status } = await server.postWebhook(driver.team, { title: 'Pump 4 stopped' });

  expect([status, driver.takeSends()]).toEqual([201, ['push Ana']]);
});

test('answers 503 for an alert whose commit was not applied', async () => {
  const driver = await PipelineDriver.create(server);
  failNextCommit({ isApplied: false });

  const { status } = await server.postWebhook(driver.team, { title: 'Pump 4 stopped' });

  expect([status, server.takeErrorLogs().length]).toEqual([503, 1]);
});
