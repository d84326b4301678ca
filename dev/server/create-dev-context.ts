import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { lookup } from 'node:dns';
import { z } from 'zod';
import type { SendResult } from '@/functions/src/adapters/senders';
import type { ServerContext } from '@/functions/src/context';
import { createDatabase } from '@/functions/src/db/database';
import { createDiskObjectStore } from './disk-object-store';
import { createRecordingSenders, type RecordedSend } from './recording-senders';

/** The `demo-` prefix makes Firebase's tools refuse every service that is not emulated. */
export const DEV_PROJECT_ID = 'demo-rousewell';
export const DEV_REGION = 'europe-west1';
export const DEV_MAIL_RELAY_SECRET = 'dev-mail-relay-secret';

/** How the launcher configures the emulated functions. */
export const devEnvironmentSchema = z.object({
  DEV_API_URL: z.url(),
  DEV_CONSOLE_URL: z.url(),
  DEV_MEDIA_DIRECTORY: z.string(),
});
export type DevEnvironment = z.infer<typeof devEnvironmentSchema>;

async function reportSend(consoleUrl: string, send: RecordedSend): Promise<SendResult> {
  const response = await fetch(`${consoleUrl}/sends`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(send),
  }).catch(() => null);
  return response?.ok ? { status: 'sent' } : { status: 'failed', failure: 'gateway_error' };
}

/** Returns a context on the emulators named by FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST. */
export function createDevContext(environment: DevEnvironment): ServerContext {
  // Without `serviceAccountId`, the Admin SDK asks the cloud metadata server for it.
  const app = initializeApp({ projectId: DEV_PROJECT_ID, serviceAccountId: `dev@${DEV_PROJECT_ID}.example` });

  return {
    db: createDatabase(getFirestore(app)),
    auth: getAuth(app),
    clock: { now: () => new Date() },
    logger: console,
    config: {
      apiUrl: environment.DEV_API_URL,
      inboundMailDomain: 'alerts.rousewell.example',
      mailRelaySecret: DEV_MAIL_RELAY_SECRET,
      gatewayCallbackSecret: 'dev-gateway-callback-secret',
      billingWebhookSecret: 'dev-billing-webhook-secret',
      passkeys: { relyingPartyId: 'localhost', origins: ['http://localhost:8081'] },
    },
    senders: createRecordingSenders((send) => reportSend(environment.DEV_CONSOLE_URL, send)),
    objectStore: createDiskObjectStore(environment.DEV_MEDIA_DIRECTORY),
    network: {
      lookup,
      allowedPrivateAddresses: ['127.0.0.1'],
      loadCertificateChain: (url) => Promise.reject(new Error(`the dev stack downloads no certificate: url=${url}`)),
    },
  };
}
