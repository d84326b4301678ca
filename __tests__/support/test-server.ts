import { lookup } from 'node:dns';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { DEV_PROJECT_ID } from '@/dev/server/create-dev-context';
import { createSampleTeam, type SampleTeam, type SampleTeamOptions } from '@/dev/server/create-sample-team';
import { createDiskObjectStore } from '@/dev/server/disk-object-store';
import { createRecordingSenders, type RecordedSend } from '@/dev/server/recording-senders';
import {
  type BodyInput,
  type Endpoint,
  formatEndpointPath,
  type PathParams,
  type QueryInput,
  type ResponseOutput,
} from '@/domain/api/endpoint';
import type { SendResult } from '@/functions/src/adapters/senders';
import type { ServerContext } from '@/functions/src/context';
import { createDatabase } from '@/functions/src/db/database';
import { createHttpApp } from '@/functions/src/http/create-http-app';
import type { Route } from '@/functions/src/http/route';
import { generateId } from '@/functions/src/identifiers';
import { apiRoutes, mailFunctionRoutes } from '@/functions/src/routes/all-routes';
import { runTask } from '@/functions/src/tasks/run-task';
import { tasksCollection } from '@/functions/src/tasks/task';
import { TestClock } from './test-clock';
import { deleteDocuments, signInWithEmulator, uploadRules } from './test-project';

/** An API key or an ID token. Null sends no Authorization header. */
export type Credential = { apiKey: string } | { idToken: string } | null;

export interface CallInput<E extends Endpoint> {
  params?: PathParams<E>;
  query?: QueryInput<E>;
  body?: BodyInput<E>;
  idempotencyKey?: string;
}

export interface TestResponse {
  status: number;
  body: unknown;
}

export interface LogEntry {
  level: 'info' | 'warn' | 'error';
  message: string;
  fields?: Record<string, unknown>;
}

async function readResponse(response: Response): Promise<TestResponse> {
  const text = await response.text();
  const isJson = response.headers.get('content-type')?.includes('json');
  return { status: response.status, body: isJson && text ? JSON.parse(text) : text || undefined };
}

/** The real API and tasks in this process, on a Firestore project of their own. It uses no Jest global. */
export class TestServer {
  readonly projectId = `demo-test-${generateId()}`;
  readonly clock: TestClock;
  /** Tests may replace its members, such as `objectStore` or `network`. */
  readonly context: ServerContext;
  /** Every send that `takeSends` has not returned yet, failed ones included. */
  readonly sends: RecordedSend[] = [];
  readonly logEntries: LogEntry[] = [];
  /** Decides what the gateway answers. */
  respondToSend: (send: RecordedSend) => SendResult | Promise<SendResult> = () => ({ status: 'sent' });

  private readonly mediaDirectory = path.join(tmpdir(), this.projectId);
  private readonly firestoreApp = initializeApp({ projectId: this.projectId }, this.projectId);
  // The Auth emulator signs every client in to its default project.
  private readonly authApp = initializeApp(
    { projectId: DEV_PROJECT_ID, serviceAccountId: `test@${DEV_PROJECT_ID}.example` },
    `${this.projectId}-auth`,
  );
  private readonly httpServer = createServer();
  private readonly runningHandlers = new Set<Promise<void>>();

  constructor({ isClockRunning = false } = {}) {
    this.clock = new TestClock(isClockRunning);
    const createLog = (level: LogEntry['level']) => (message: string, fields?: Record<string, unknown>) => {
      this.logEntries.push({ level, message, fields });
    };
    this.context = {
      db: createDatabase(getFirestore(this.firestoreApp)),
      auth: getAuth(this.authApp),
      clock: this.clock,
      logger: { info: createLog('info'), warn: createLog('warn'), error: createLog('error') },
      config: {
        apiUrl: '',
        inboundMailDomain: 'alerts.rousewell.example',
        mailRelaySecret: 'test-mail-relay-secret',
        gatewayCallbackSecret: 'test-gateway-callback-secret',
        billingWebhookSecret: 'test-billing-webhook-secret',
        passkeys: { relyingPartyId: 'rousewell.example', origins: ['https://rousewell.example'] },
      },
      senders: createRecordingSenders(async (send) => {
        this.sends.push(send);
        return this.respondToSend(send);
      }),
      objectStore: createDiskObjectStore(this.mediaDirectory),
      network: {
        lookup,
        allowedPrivateAddresses: [],
        loadCertificateChain: (url) => Promise.reject(new Error(`tests download no certificate: url=${url}`)),
      },
    };
  }

  /** Serves the routes of both the `api` and the `mail` function. */
  get apiUrl(): string {
    return this.context.config.apiUrl;
  }

  async start(): Promise<this> {
    const routes = [...apiRoutes, ...mailFunctionRoutes].map((route) => this.trackHandler(route));
    this.httpServer.on('request', createHttpApp(this.context, routes));
    await Promise.all([once(this.httpServer.listen(0, '127.0.0.1'), 'listening'), uploadRules(this.projectId)]);
    this.context.config.apiUrl = `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}/v1`;
    return this;
  }

  async stop(): Promise<void> {
    this.httpServer.close();
    this.httpServer.closeAllConnections();
    await Promise.allSettled(this.runningHandlers);
    await rm(this.mediaDirectory, { recursive: true, force: true });
    await this.context.db.firestore.terminate();
    await Promise.all([deleteApp(this.firestoreApp), deleteApp(this.authApp)]);
    await deleteDocuments(this.projectId);
  }

  /** A handler outlives its connection, and must finish before the database client is terminated. */
  private trackHandler(route: Route): Route {
    return {
      ...route,
      handle: (...input) => {
        const handler = route.handle(...input).finally(() => this.runningHandlers.delete(handler));
        this.runningHandlers.add(handler);
        return handler;
      },
    };
  }

  createTeam(options?: SampleTeamOptions): Promise<SampleTeam> {
    return createSampleTeam(this.context, options);
  }

  /** Resolves with an ID token for the member, as the app holds after a sign-in. */
  async signIn({ userId }: { userId: string }): Promise<{ idToken: string }> {
    return { idToken: await signInWithEmulator(this.context.auth, userId) };
  }

  /** Resolves with any status. `body` is unchecked, so that a test can send invalid input. */
  async request<E extends Endpoint>(
    credential: Credential,
    endpoint: E,
    { params, query, body, idempotencyKey }: Omit<CallInput<E>, 'body'> & { body?: unknown } = {},
  ): Promise<TestResponse> {
    const headers = new Headers(body === undefined ? {} : { 'Content-Type': 'application/json' });
    if (credential)
      headers.set('Authorization', `Bearer ${'idToken' in credential ? credential.idToken : credential.apiKey}`);
    if (idempotencyKey) headers.set('Idempotency-Key', idempotencyKey);
    const url = this.apiUrl + formatEndpointPath(endpoint, params, query as Record<string, unknown> | undefined);
    return readResponse(await fetch(url, { method: endpoint.method, headers, body: JSON.stringify(body) }));
  }

  /** Resolves with the parsed response, and rejects on any status but the endpoint's own. */
  async call<E extends Endpoint>(
    credential: Credential,
    endpoint: E,
    input?: CallInput<E>,
  ): Promise<ResponseOutput<E>> {
    const { status, body } = await this.request(credential, endpoint, input);
    if (status !== endpoint.status) {
      const errorLogs = this.logEntries.filter(({ level }) => level === 'error');
      throw new Error(`${endpoint.method} ${endpoint.path} returned ${status}: ${JSON.stringify({ body, errorLogs })}`);
    }
    return endpoint.response?.parse(body) as ResponseOutput<E>;
  }

  async postWebhook({ webhookUrl }: { webhookUrl: string }, body: unknown): Promise<TestResponse> {
    const headers = { 'Content-Type': 'application/json' };
    return readResponse(await fetch(webhookUrl, { method: 'POST', headers, body: JSON.stringify(body) }));
  }

  /** Moves the clock, running each task at its due time as the scheduler would. With 0, runs what is due now. */
  async advanceTime(durationMs: number): Promise<void> {
    const endTime = new Date(this.clock.now().getTime() + durationMs);
    for (;;) {
      const dueBy = new Date(Math.max(endTime.getTime(), this.clock.now().getTime()));
      const [task] = await this.context.db.query(tasksCollection, (query) =>
        query.where('dueAt', '<=', dueBy).orderBy('dueAt').limit(1),
      );
      const nextTime = task?.dueAt ?? endTime;
      if (nextTime > this.clock.now()) this.clock.set(nextTime);
      if (!task) return;
      await runTask(this.context, task.id);
    }
  }

  runDueTasks(): Promise<void> {
    return this.advanceTime(0);
  }

  /** Returns the sends since the previous call, and marks them as expected. */
  takeSends(): RecordedSend[] {
    return this.sends.splice(0);
  }

  /** Returns the logged errors since the previous call, and marks them as expected. */
  takeErrorLogs(): LogEntry[] {
    return this.logEntries.splice(0).filter(({ level }) => level === 'error');
  }
}
