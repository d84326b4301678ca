import express, { type ErrorRequestHandler, type Express, type RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import { type Endpoint, type ErrorResponse, PATH_PARAM_PATTERN } from '@/domain/api/endpoint';
import { MINUTE_MS } from '@/domain/primitives';
import type { ServerContext } from '../context';
import { describeError } from '../describe-error';
import { hashParts } from '../identifiers';
import { ApiError, createNotFoundError } from './api-error';
import { getBearerToken } from './authenticate';
import type { Route } from './route';

export const MAX_REQUESTS_PER_MINUTE = 1200;
const RETRY_AFTER_SECONDS = '5';

/** Counts per credential and per instance, in memory, so that a refusal costs no database call. */
function createRateLimiter(): RequestHandler {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit: MAX_REQUESTS_PER_MINUTE,
    standardHeaders: true,
    legacyHeaders: false,
    // The app is created once, during its first request.
    validate: { creationStack: false },
    skip: (request) => getBearerToken(request) === null,
    keyGenerator: (request) => hashParts(getBearerToken(request) ?? ''),
    handler: (_request, _response, next) =>
      next(new ApiError(429, 'rate_limited', `The limit is ${MAX_REQUESTS_PER_MINUTE} requests a minute`)),
  });
}

function createErrorHandler(context: ServerContext, endpoint?: Endpoint): ErrorRequestHandler {
  const toApiError = (error: unknown): ApiError => {
    if (error instanceof ApiError) return error;
    if (error instanceof URIError) return new ApiError(400, 'invalid_url', 'The URL has invalid percent-encoding');
    // The path template is logged, since the URL can hold a token.
    context.logger.error('request failed', { method: endpoint?.method, path: endpoint?.path, ...describeError(error) });
    // 503 rather than 500, because some senders retry only that status.
    return new ApiError(503, 'unavailable', 'Rousewell is temporarily unavailable. Try again');
  };

  return (error, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, code, message, fields } = toApiError(error);
    if (status === 503) response.set('Retry-After', RETRY_AFTER_SECONDS);
    response.status(status).json({ error: { code, message, fields } } satisfies ErrorResponse);
  };
}

/** Serves `routes` under `/v1`. */
export function createHttpApp(context: ServerContext, routes: readonly Route[]): Express {
  const app = express().disable('x-powered-by').disable('etag');
  const limitRate = createRateLimiter();

  app.use((_request, response, next) => {
    response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
    next();
  });
  for (const route of routes) {
    const { method, path, access } = route.endpoint;
    const handleRequest: RequestHandler = (request, response) => route.handle(context, request, response);
    app[method.toLowerCase() as Lowercase<typeof method>](
      `/v1${path.replace(PATH_PARAM_PATTERN, ':$1')}`,
      access === 'public' ? [] : [limitRate],
      handleRequest,
      createErrorHandler(context, route.endpoint),
    );
  }
  app.use((_request, _response, next) => next(createNotFoundError('route')));
  app.use(createErrorHandler(context));
  return app;
}
