import { buffer } from 'node:stream/consumers';
import type { Request } from 'express';
import { replaceLoneSurrogates } from '@/domain/text';
import { ApiError } from './api-error';

const MAX_JSON_BODY_BYTES = 1024 * 1024;

/** Resolves with the request's bytes, whatever its Content-Type. Throws a 413 past `maxBytes`. */
export async function readBody(request: Request & { rawBody?: Buffer }, maxBytes: number): Promise<Buffer> {
  const assertWithinLimit = (byteCount: number) => {
    if (byteCount <= maxBytes) return;
    throw new ApiError(413, 'body_too_large', `The request body is larger than the limit of ${maxBytes} bytes`);
  };
  assertWithinLimit(Number(request.get('content-length') ?? 0));
  // The functions framework consumes the stream into `rawBody`, unless the request has no Content-Type.
  const body = request.rawBody ?? (await buffer(request));
  assertWithinLimit(body.length);
  return body;
}

/** An empty body counts as `{}`. */
export async function readJsonBody(request: Request): Promise<unknown> {
  const text = new TextDecoder().decode(await readBody(request, MAX_JSON_BODY_BYTES));
  try {
    return JSON.parse(text.trim() || '{}', (_key, value: unknown) =>
      typeof value === 'string' ? replaceLoneSurrogates(value) : value,
    );
  } catch {
    throw new ApiError(400, 'invalid_json', 'The request body is not valid JSON');
  }
}
