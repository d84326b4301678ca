import type { Auth } from 'firebase/auth';
import {
  type BodyInput,
  type Endpoint,
  errorResponseSchema,
  formatEndpointPath,
  type PathParams,
  type QueryInput,
  type ResponseOutput,
} from '@/domain/api/endpoint';
import { ApiError, createGatewayError, createNetworkError } from './api-error';
import { withTimeout } from './with-timeout';

interface RequestOptions {
  idempotencyKey?: string;
  /** For an endpoint with a `requestContentType`. */
  rawBody?: { content: RequestInit['body']; contentType: string };
  /** Defaults to `REQUEST_TIMEOUT_MS`. */
  timeoutMs?: number;
}

/** Requires `params` and `body` exactly when the endpoint has them. */
export type ApiRequest<E extends Endpoint> = RequestOptions & { query?: QueryInput<E> } & ([
    keyof PathParams<E>,
  ] extends [never]
    ? { params?: undefined }
    : { params: PathParams<E> }) &
  (undefined extends BodyInput<E> ? { body?: BodyInput<E> } : { body: BodyInput<E> });

type UntypedRequest = RequestOptions & { params?: Record<string, string>; query?: unknown; body?: unknown };

/** Every method rejects with an `ApiError` when the request fails or is refused. */
export interface ApiClient {
  apiUrl: string;
  call<E extends Endpoint>(endpoint: E, request: ApiRequest<E>): Promise<ResponseOutput<E>>;
  /** Resolves to the successful response, for an endpoint whose body is not JSON. */
  send<E extends Endpoint>(endpoint: E, request: ApiRequest<E>): Promise<Response>;
  /** For requests that a native component makes, such as an image download. */
  getAuthHeaders(): Promise<Record<string, string>>;
}

function throwNetworkError(): never {
  throw createNetworkError();
}

/** An error body in another format comes from a proxy or a captive portal, and is not the API's verdict. */
async function readError(response: Response): Promise<ApiError> {
  const result = errorResponseSchema.safeParse(await response.json().catch(() => null));
  if (result.success) return new ApiError(response.status, result.data.error);
  return response.status >= 500 ? createGatewayError() : createNetworkError();
}

export function createApiClient({ apiUrl, auth }: { apiUrl: string; auth: Auth }): ApiClient {
  async function getAuthHeaders(): Promise<Record<string, string>> {
    await auth.authStateReady();
    const idToken = await auth.currentUser?.getIdToken().catch(throwNetworkError);
    return idToken ? { Authorization: `Bearer ${idToken}` } : {};
  }

  async function fetchResponse(endpoint: Endpoint, request: UntypedRequest, signal: AbortSignal): Promise<Response> {
    const { params, query, body, rawBody, idempotencyKey } = request;
    const payload = body === undefined ? rawBody : { content: JSON.stringify(body), contentType: 'application/json' };
    const headers = endpoint.access === 'public' ? {} : await getAuthHeaders();
    if (payload) headers['Content-Type'] = payload.contentType;
    if (idempotencyKey) headers['Idempotency-Key'] = idempotencyKey;

    const url = apiUrl + formatEndpointPath(endpoint, params, Object.assign({}, query));
    const response = await fetch(url, { method: endpoint.method, headers, body: payload?.content, signal }).catch(
      throwNetworkError,
    );
    if (!response.ok) throw await readError(response);
    return response;
  }

  function send(endpoint: Endpoint, request: UntypedRequest) {
    return withTimeout((signal) => fetchResponse(endpoint, request, signal), request.timeoutMs);
  }

  function call<E extends Endpoint>(endpoint: E, request: UntypedRequest) {
    return withTimeout(async (signal) => {
      const response = await fetchResponse(endpoint, request, signal);
      const output = endpoint.response?.parse(await response.json().catch(throwNetworkError));
      return output as ResponseOutput<E>;
    }, request.timeoutMs);
  }

  return { apiUrl, call, send, getAuthHeaders };
}
