import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';

const PAGE_MATCH_TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 200;

const statusSchema = z.object({
  apiUrl: z.url(),
  smtpPort: z.int(),
  projectId: z.string(),
  firestoreHost: z.string(),
  authHost: z.string(),
});

const teamSchema = z.object({
  teamId: z.string(),
  webhookUrl: z.url(),
  inboundEmail: z.string(),
  members: z.array(z.object({ userId: z.string(), email: z.string(), role: z.string(), apiKey: z.string() })),
});
export type StackTeam = z.infer<typeof teamSchema>;

const sendSchema = z.looseObject({ channel: z.string(), userId: z.string(), receivedAtMs: z.number() });

function getConsoleUrl(): string {
  if (!process.env.DEV_CONSOLE_URL) throw new Error('DEV_CONSOLE_URL is not set: run these tests with `npm test`');
  return process.env.DEV_CONSOLE_URL;
}

export function requestConsole(path: string, init?: RequestInit): Promise<Response> {
  return fetch(getConsoleUrl() + path, init);
}

async function readJson(response: Response): Promise<unknown> {
  if (!response.ok) throw new Error(`${response.url} answered status=${response.status}: ${await response.text()}`);
  return response.json();
}

function createJsonRequest(method: string, body: unknown, headers: Record<string, string> = {}): RequestInit {
  return { method, headers: { 'Content-Type': 'application/json', ...headers }, body: JSON.stringify(body) };
}

export async function getStatus() {
  return statusSchema.parse(await readJson(await requestConsole('/status')));
}

export async function createTeam(options: object): Promise<StackTeam> {
  return teamSchema.parse(await readJson(await requestConsole('/teams', createJsonRequest('POST', options))));
}

export async function getSends(query: Record<string, string>) {
  const response = await requestConsole(`/sends?${new URLSearchParams(query)}`);
  return z.object({ items: z.array(sendSchema) }).parse(await readJson(response)).items;
}

/** Resolves with the id of the alert. */
export async function postWebhook(team: StackTeam, body: object): Promise<string> {
  const response = await fetch(team.webhookUrl, createJsonRequest('POST', body));
  return z.object({ alertIds: z.tuple([z.string()]) }).parse(await readJson(response)).alertIds[0];
}

/** Calls the API in the Functions emulator with the key of the team's manager. */
export async function callApi(team: StackTeam, method: string, path: string, body?: object): Promise<unknown> {
  const { apiUrl } = await getStatus();
  const headers = { Authorization: `Bearer ${team.members[0]?.apiKey}` };
  return readJson(await fetch(apiUrl + path, createJsonRequest(method, body, headers)));
}

export async function callPublicApi(path: string, body: object): Promise<unknown> {
  const { apiUrl } = await getStatus();
  return readJson(await fetch(apiUrl + path, createJsonRequest('POST', body)));
}

/** Polls the console's page, and resolves with the first group of `pattern`. */
export async function waitForPageMatch(pattern: RegExp): Promise<string> {
  const deadlineMs = Date.now() + PAGE_MATCH_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const group = pattern.exec(await (await requestConsole('/')).text())?.[1];
    if (group) return group;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`the console's page never matched pattern=${pattern}`);
}
