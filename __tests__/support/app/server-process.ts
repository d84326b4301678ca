// The test server of one screen test file. It has its own process, because it cannot load under the React Native preset.
import { Timestamp } from 'firebase-admin/firestore';
import { listMissingIndexes } from '@/__tests__/support/index-usage';
import { TestServer } from '@/__tests__/support/test-server';
import type { SampleTeamOptions } from '@/dev/server/create-sample-team';
import { isOutcomeUnknown } from '@/functions/src/db/firestore-errors';

const server = new TestServer();
const started = server.start();
const { firestore } = server.context.db;

const commands = {
  getStatus: () => ({
    apiUrl: server.apiUrl,
    projectId: server.projectId,
    firestoreHost: process.env.FIRESTORE_EMULATOR_HOST ?? '',
    authHost: process.env.FIREBASE_AUTH_EMULATOR_HOST ?? '',
  }),
  async stop() {
    // A request that the app sent just before it was killed fails once Firestore is terminated.
    process.on('uncaughtException', () => undefined);
    // The emulator keeps the listeners of a disconnected client. It deletes the data, then fails to notify them.
    await server.stop().catch(() => undefined);
  },
  createTeam: (options?: SampleTeamOptions) => server.createTeam(options),
  signIn: (member: { userId: string }) => server.signIn(member),
  request: (...args: Parameters<TestServer['request']>) => server.request(...args),
  postWebhook: (team: { webhookUrl: string }, body: unknown) => server.postWebhook(team, body),
  getSends: (teamId: string) => server.sends.filter((send) => send.teamId === teamId),
  getPushes: (pushToken: string) =>
    server.sends.flatMap((send) => (send.channel === 'push' && send.to === pushToken ? [send.payload] : [])),
  listMissingIndexes: () => listMissingIndexes(server.projectId),
  takeErrorLogs: () => server.takeErrorLogs(),

  getNowMs: () => server.clock.now().getTime(),
  setClock: (time: Date | string) => server.clock.set(time),
  advanceTime: (durationMs: number) => server.advanceTime(durationMs),

  getDocument: async (path: string) => (await firestore.doc(path).get()).data() ?? null,
  getDocuments: async (path: string) =>
    (await firestore.collection(path).get()).docs.map((document) => document.data()),
  async updateDocument(path: string, fields: Record<string, unknown>) {
    const update = () => firestore.doc(path).update(fields);
    // The emulator applies a write but answers UNKNOWN if it tries to notify an app that has just disconnected.
    await update().catch((error: Error) => (isOutcomeUnknown(error) ? update() : Promise.reject(error)));
  },
  async setDocuments(documents: { path: string; data: object }[]) {
    const batch = firestore.batch();
    documents.forEach(({ path, data }) => batch.set(firestore.doc(path), data));
    await batch.commit();
  },

  /** Calls `exportName` of a server-side module, such as `@/dev/seed/seed-demo-team`, with the context and `args`. */
  async runWithContext(modulePath: string, exportName: string, ...args: unknown[]): Promise<unknown> {
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    return require(modulePath)[exportName](server.context, ...args);
  },
};

export type ServerCommands = typeof commands;
export interface CommandRequest {
  id: number;
  name: keyof ServerCommands;
  args: unknown[];
}
export type CommandResponse = { id: number } & ({ json: string } | { error: string });

function serializeResult(result: unknown): string {
  return JSON.stringify(result ?? null, (_, value) => (value instanceof Timestamp ? value.toDate() : value));
}

async function runCommand({ id, name, args }: CommandRequest): Promise<CommandResponse> {
  try {
    await started;
    return { id, json: serializeResult(await Reflect.apply(commands[name], undefined, args)) };
  } catch (error) {
    return { id, error: error instanceof Error ? String(error.stack) : String(error) };
  }
}

process.on('message', (request: CommandRequest) => {
  void runCommand(request).then((response) => process.send?.(response));
});
process.on('disconnect', () => process.exit());
