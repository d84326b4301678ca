import { type ChildProcess, fork } from 'node:child_process';
import type { CallInput, Credential } from '@/__tests__/support/test-server';
import type { Endpoint, ResponseOutput } from '@/domain/api/endpoint';
import type { CommandRequest, CommandResponse, ServerCommands } from './server-process';

const responseHandlers = new Map<number, (response: CommandResponse) => void>();
let commandCount = 0;
let child: ChildProcess;

beforeAll(() => {
  child = fork(require.resolve('./server-process.ts'), { execArgv: ['--import', 'tsx'], serialization: 'advanced' });
  child.on('message', (response: CommandResponse) => responseHandlers.get(response.id)?.(response));
  child.on('exit', (exitCode) =>
    responseHandlers.forEach((handle, id) => handle({ id, error: `the test server exited with code ${exitCode}` })),
  );
});

function bindCommand<Name extends keyof ServerCommands>(name: Name) {
  return (...args: Parameters<ServerCommands[Name]>) =>
    new Promise<Awaited<ReturnType<ServerCommands[Name]>>>((resolve, reject) => {
      const request: CommandRequest = { id: commandCount++, name, args };
      responseHandlers.set(request.id, (response) => {
        responseHandlers.delete(request.id);
        if ('error' in response) reject(new Error(response.error));
        else resolve(JSON.parse(response.json));
      });
      child.send(request, (error) => error && reject(error));
    });
}

/** Resolves with any status. */
function request<E extends Endpoint>(credential: Credential, endpoint: E, input?: CallInput<E>) {
  // Schemas cannot cross the process boundary.
  const route = { ...endpoint, query: undefined, body: undefined, response: undefined };
  return bindCommand('request')(credential, route, input as CallInput<Endpoint>);
}

/** Resolves with the parsed response, and rejects on any status but the endpoint's own. */
async function call<E extends Endpoint>(credential: Credential, endpoint: E, input?: CallInput<E>) {
  const { status, body } = await request(credential, endpoint, input);
  if (status !== endpoint.status) {
    throw new Error(`${endpoint.method} ${endpoint.path} returned ${status}: ${JSON.stringify(body)}`);
  }
  return endpoint.response?.parse(body) as ResponseOutput<E>;
}

/** The real API on the emulators, with a manual clock and recording senders. Documents hold times as ISO strings. */
export const server = {
  request,
  call,
  getStatus: bindCommand('getStatus'),
  createTeam: bindCommand('createTeam'),
  signIn: bindCommand('signIn'),
  postWebhook: bindCommand('postWebhook'),
  getSends: bindCommand('getSends'),
  getPushes: bindCommand('getPushes'),
  getNowMs: bindCommand('getNowMs'),
  setClock: bindCommand('setClock'),
  advanceTime: bindCommand('advanceTime'),
  getDocument: bindCommand('getDocument'),
  getDocuments: bindCommand('getDocuments'),
  updateDocument: bindCommand('updateDocument'),
  setDocuments: bindCommand('setDocuments'),
  runWithContext: bindCommand('runWithContext'),
};

beforeEach(() => server.setClock(new Date()));

afterEach(async () => {
  expect(await bindCommand('takeErrorLogs')()).toEqual([]);
});

afterAll(async () => {
  const missingIndexes = await bindCommand('listMissingIndexes')();
  await bindCommand('stop')().finally(() => child.kill());
  expect(missingIndexes).toEqual([]);
});
