import type { Request, Response } from 'express';
import type { BodyOutput, Endpoint, PathParams, QueryOutput, ResponseOutput } from '@/domain/api/endpoint';
import { idSchema } from '@/domain/primitives';
import type { ServerContext } from '../context';
import { runTransaction } from '../db/run-transaction';
import type { Transaction } from '../db/transaction';
import { createNotFoundError, parseInput } from './api-error';
import { authenticateCaller, type Caller } from './authenticate';
import { executeOnce } from './idempotency';
import { readJsonBody } from './request-body';

export interface Route {
  endpoint: Endpoint;
  handle(context: ServerContext, request: Request, response: Response): Promise<void>;
}

interface RouteInput<E extends Endpoint> {
  context: ServerContext;
  caller: E['access'] extends 'public' ? null : Caller;
  params: PathParams<E>;
  query: QueryOutput<E>;
}

type RawHandler<E extends Endpoint> = (
  input: RouteInput<E> & { request: Request; response: Response },
) => void | Promise<void>;

type JsonHandler<E extends Endpoint> = (
  input: RouteInput<E> & { body: BodyOutput<E>; transaction: Transaction },
) => ResponseOutput<E> | Promise<ResponseOutput<E>>;

/** Parameters named `…Id` become document ids, so one that could leave its collection is refused. */
function assertValidIds(params: Request['params']): void {
  for (const [name, value] of Object.entries(params)) {
    if (name.endsWith('Id') && !idSchema.safeParse(value).success) throw createNotFoundError('item');
  }
}

/** Checks access and the query. `handler` reads the body and writes the response itself. */
export function implementRawRoute<E extends Endpoint>(endpoint: E, handler: RawHandler<E>): Route {
  return {
    endpoint,
    async handle(context, request, response) {
      const caller = endpoint.access === 'public' ? null : await authenticateCaller(context, endpoint, request);
      assertValidIds(request.params);
      const query = endpoint.query && parseInput(endpoint.query, request.query);
      const input = { context, caller, params: request.params, query } as RouteInput<E>;
      await handler({ ...input, request, response });
    },
  };
}

/**
 * Checks access, validates the input, and runs `handler` in one transaction: it runs again on a conflict, and a
 * thrown `ApiError` discards its writes. A POST honours `Idempotency-Key`.
 */
export function implementRoute<E extends Endpoint>(endpoint: E, handler: JsonHandler<E>): Route {
  const isReplayable = endpoint.method === 'POST' && !endpoint.returnsSecret;

  return implementRawRoute(endpoint, async ({ request, response, ...input }) => {
    const body = (endpoint.body && parseInput(endpoint.body, await readJsonBody(request))) as BodyOutput<E>;
    const idempotencyKey = isReplayable ? request.get('idempotency-key') : undefined;

    const result = await runTransaction<unknown>(input.context, (transaction) => {
      const execute = () => handler({ ...input, body, transaction });
      if (!idempotencyKey) return execute();
      // Anonymous callers are told apart by what they send.
      const callerId = input.caller?.id ?? JSON.stringify(body ?? null);
      return executeOnce(transaction, { scope: [callerId, request.path, idempotencyKey], body }, execute);
    });
    response.status(endpoint.status).json(result);
  });
}
