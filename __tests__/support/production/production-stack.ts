import { rm } from 'node:fs/promises';
import { findFreePorts } from '@/dev/stack/ports';
import { createProductionContext } from '@/functions/src/production/create-production-context';
import { parseRelayConfig } from '@/smtp-relay/src/relay-config';
import { startRelay } from '@/smtp-relay/src/start-relay';
import { startGorushServer } from '../gateways/gorush-server';
import { startHttpGateway } from '../gateways/http-gateway';
import { startSmtpServer } from '../gateways/smtp-server';
import { installDeployment } from './install-deployment';
import { startSeaweedFs } from './seaweedfs';
import { startEmulators } from './start-emulators';

const PROJECT_ID = 'demo-rousewell-production';
const REGION = 'europe-west1';
const MAIL_RELAY_SECRET = 'test-mail-relay-secret';
export const CALLBACK_SECRET = 'test-gateway-callback-secret';

export type Cleanup = () => Promise<unknown>;

/**
 * Runs the production build under the emulators, with a local server for every gateway and the SMTP relay in front.
 * Each started part adds to `cleanups`, so that the caller can stop them after a failed start too.
 */
export async function startProductionStack(cleanups: Cleanup[]) {
  async function startServer<Server extends { close: Cleanup }>(serverPromise: Promise<Server>): Promise<Server> {
    const server = await serverPromise;
    cleanups.push(() => server.close());
    return server;
  }

  const deployment = await installDeployment();
  cleanups.push(() => rm(deployment.projectDirectory, { recursive: true, force: true }));
  const { config: s3 } = await startServer(startSeaweedFs());
  const gorush = await startServer(startGorushServer());
  const smsGateway = await startServer(startHttpGateway());
  const voiceGateway = await startServer(startHttpGateway());
  const mailServer = await startServer(startSmtpServer());

  // The production entry uses default credentials, which the Admin SDK would request from the cloud metadata address.
  const metadataServer = await startServer(startHttpGateway(() => ({ status: 404 })));
  Object.assign(process.env, {
    GCE_METADATA_HOST: new URL(metadataServer.url).host,
    METADATA_SERVER_DETECTION: 'none',
  });

  const ports = await findFreePorts();
  const functionsUrl = `http://127.0.0.1:${ports.functions}/${PROJECT_ID}/${REGION}`;
  const variables = {
    REGION,
    API_MIN_INSTANCES: '1',
    API_URL: `${functionsUrl}/api/v1`,
    INBOUND_MAIL_DOMAIN: 'alerts.example.com',
    PUSH_GATEWAY_URL: gorush.url,
    IOS_BUNDLE_ID: 'com.example.rousewell',
    SMS_GATEWAY_URL: smsGateway.url,
    SMS_GATEWAY_BODY: 'to={{to}}&text={{text}}',
    VOICE_GATEWAY_URL: voiceGateway.url,
    VOICE_GATEWAY_BODY: '{"to": "{{to}}", "say": "{{text}}", "reference": "{{reference}}"}',
    MAIL_FROM: 'Rousewell <rousewell@example.com>',
    S3_BUCKET_URL: s3.bucketUrl,
  };
  const secrets = {
    MAIL_RELAY_SECRET,
    GATEWAY_CALLBACK_SECRET: CALLBACK_SECRET,
    MAIL_SERVER_URL: mailServer.url,
    S3_ACCESS_KEY_ID: s3.accessKeyId,
    S3_SECRET_ACCESS_KEY: s3.secretAccessKey,
  };
  const emulators = await startEmulators({ deployment, projectId: PROJECT_ID, ports, variables, secrets });
  cleanups.push(emulators.stop);

  const relayEnvironment = {
    API_URL: `${functionsUrl}/mail/v1`,
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: '0',
    SMTP_TLS: 'off',
  };
  const relay = await startServer(startRelay(parseRelayConfig({ ...relayEnvironment, MAIL_RELAY_SECRET }), console));

  Object.assign(process.env, {
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: emulators.firestoreHost,
    FIREBASE_AUTH_EMULATOR_HOST: emulators.authHost,
  });
  const context = createProductionContext({ ...variables, ...secrets });
  cleanups.push(() => context.db.firestore.terminate());

  /** The emulator fires no schedule. The run outlasts the tests, so stopping the emulator ends its request. */
  function startSchedulerRun(): void {
    const options = { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: '{}' };
    fetch(`${functionsUrl}/schedulerEven-0`, options).catch(() => null);
  }

  return { startSchedulerRun, context, deployment, gorush, smsGateway, voiceGateway, mailServer, smtpPort: relay.port };
}

export type ProductionStack = Awaited<ReturnType<typeof startProductionStack>>;
