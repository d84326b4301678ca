import { z } from 'zod';
import { errorResponseSchema } from '@/domain/api/endpoint';
import type { TestResponse } from '../test-server';

/** Returns "400 incorrect_code" for a refusal, and "200" for a success. */
export function describeResponse({ status, body }: TestResponse): string {
  const code = errorResponseSchema.safeParse(body).data?.error.code;
  return code ? `${status} ${code}` : String(status);
}

/** Returns the uid that a custom token signs in. */
export function getTokenUserId({ customToken }: { customToken: string }): string {
  const payload = Buffer.from(customToken.split('.')[1] ?? '', 'base64url').toString();
  return z.object({ uid: z.string() }).parse(JSON.parse(payload)).uid;
}
