import type { z } from 'zod';

/** A refusal. `message` is a sentence for the user. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export function createNotFoundError(noun: string): ApiError {
  return new ApiError(404, 'not_found', `This ${noun} does not exist`);
}

export function createFieldError(field: string, message: string): ApiError {
  return new ApiError(400, 'invalid_input', `${field}: ${message}`, { [field]: message });
}

/** Returns the parsed `input`, or throws a 400 with a message per field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const entries = result.error.issues.map(({ path, message }) => [path.join('.') || 'body', message] as const);
  const summary = entries.slice(0, 5).map(([field, message]) => `${field}: ${message}`);
  throw new ApiError(400, 'invalid_input', summary.join('; '), Object.fromEntries(entries));
}
