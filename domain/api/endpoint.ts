import { z } from 'zod';

/**
 * `member` and `manager` need a Firebase ID token or an API key. A `public` endpoint needs neither, and checks its
 * own credential if it has one.
 */
type Access = 'public' | 'member' | 'manager';

/** One API operation. The server's router, the app's client and the OpenAPI document all derive from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Relative to the API URL, with parameters in braces: `/alerts/{alertId}`. */
  path: string;
  summary: string;
  access: Access;
  /** Refuses API keys. For operations that manage credentials, so that a leaked key cannot extend its own access. */
  requiresSignIn?: boolean;
  /** The response holds a secret, so it is never stored for `Idempotency-Key` replay. */
  returnsSecret?: boolean;
  query?: z.ZodType<Record<string, unknown>>;
  body?: z.ZodType;
  /** For a request body that is not validated JSON. */
  requestContentType?: string;
  status: 200 | 201 | 202 | 204;
  response?: z.ZodType;
  /** For a response body that is not JSON. */
  responseContentType?: string;
}

export function defineEndpoint<const Definition extends Endpoint>(definition: Definition): Definition {
  return definition;
}

type PathParamName<Path> = Path extends `${string}{${infer Name}}${infer Rest}` ? Name | PathParamName<Rest> : never;

export type PathParams<E extends Endpoint> = Record<PathParamName<E['path']>, string>;
export type QueryInput<E extends Endpoint> = E['query'] extends z.ZodType ? z.input<E['query']> : undefined;
export type QueryOutput<E extends Endpoint> = E['query'] extends z.ZodType ? z.output<E['query']> : undefined;
export type BodyInput<E extends Endpoint> = E['body'] extends z.ZodType ? z.input<E['body']> : undefined;
export type BodyOutput<E extends Endpoint> = E['body'] extends z.ZodType ? z.output<E['body']> : undefined;
export type ResponseOutput<E extends Endpoint> = E['response'] extends z.ZodType ? z.output<E['response']> : void;

export const PATH_PARAM_PATTERN = /\{(\w+)\}/g;

/** Returns `endpoint.path` with its parameters and query string filled in. */
export function formatEndpointPath(
  endpoint: Endpoint,
  params: Record<string, string> = {},
  query: Record<string, unknown> = {},
): string {
  const path = endpoint.path.replace(PATH_PARAM_PATTERN, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  const queryEntries = Object.entries(query).filter(([, value]) => value !== undefined);
  const queryString = new URLSearchParams(queryEntries.map(([name, value]) => [name, String(value)])).toString();
  return queryString ? `${path}?${queryString}` : path;
}

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.string(),
    /** A sentence that the app can show. */
    message: z.string(),
    /** For invalid input: a message per field path, such as `levels.0.targetMinutes`. */
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
