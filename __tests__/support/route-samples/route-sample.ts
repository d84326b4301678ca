import { addDays } from 'date-fns/addDays';
import type { SampleTeam } from '@/dev/server/create-sample-team';
import { type Endpoint, formatEndpointPath } from '@/domain/api/endpoint';
import type { CallInput, TestServer } from '../test-server';
import type { SampleCaller } from './sample-caller';

export interface SampleFixture {
  server: TestServer;
  /** Has at least two members, and the first is on duty. */
  team: SampleTeam;
  /** A further member of `team`, who owns whatever the route restricts to an owner. */
  caller: SampleCaller;
}

interface RequestParts<E extends Endpoint> extends Omit<CallInput<E>, 'idempotencyKey'> {
  /** Replaces `body` for a route that validates no JSON. */
  rawBody?: string | Uint8Array<ArrayBuffer>;
  headers?: Record<string, string>;
}

interface TypedRequest<E extends Endpoint> extends RequestParts<E> {
  /** For a route with a secret of its own, such as a webhook token: the parts that a caller without it would send. */
  withoutSecret?: RequestParts<E>;
}

interface UntypedParts extends Pick<RequestParts<Endpoint>, 'rawBody' | 'headers'> {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

export interface SampleRequest extends UntypedParts {
  withoutSecret?: UntypedParts;
}

export interface RouteSample {
  endpoint: Endpoint;
  /** Stores what the route needs, and returns a request with which an authorised caller succeeds once. */
  arrange(fixture: SampleFixture): SampleRequest | Promise<SampleRequest>;
}

export function defineSample<E extends Endpoint>(
  endpoint: E,
  arrange: (fixture: SampleFixture) => NoInfer<TypedRequest<E>> | Promise<NoInfer<TypedRequest<E>>> = () => ({}),
): RouteSample {
  return { endpoint, arrange };
}

/** Returns a name such as "GET /alerts/{alertId}". */
export function formatRouteName({ method, path }: Endpoint): string {
  return `${method} ${path}`;
}

export function getTeammate({ teamId, members: [, teammate] }: SampleTeam) {
  if (!teammate) throw new Error(`route samples need a second member: teamId=${teamId}`);
  return teammate;
}

/** `bearerToken` is an ID token, an API key or null. An Authorization header in `request` takes precedence. */
export async function sendSampleRequest(
  server: TestServer,
  endpoint: Endpoint,
  { params, query, body, rawBody, headers }: SampleRequest,
  bearerToken: string | null,
): Promise<{ status: number; text: string }> {
  const path = formatEndpointPath(endpoint, params, query as Record<string, unknown> | undefined);
  const response = await fetch(server.apiUrl + path, {
    method: endpoint.method,
    headers: { ...(bearerToken && { Authorization: `Bearer ${bearerToken}` }), ...headers },
    body: rawBody ?? JSON.stringify(body),
  });
  return { status: response.status, text: await response.text() };
}

/** Returns an ISO 8601 time. */
export function addDaysFromNow({ server }: SampleFixture, dayCount: number): string {
  return addDays(server.clock.now(), dayCount).toISOString();
}
