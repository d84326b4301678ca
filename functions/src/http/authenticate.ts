import type { Request } from 'express';
import type { Endpoint } from '@/domain/api/endpoint';
import { membersCollection } from '@/domain/collections';
import type { Member } from '@/domain/member';
import type { ServerContext } from '../context';
import { API_KEY_PREFIX, findApiKey } from '../services/api-keys/api-keys';
import { ApiError } from './api-error';

export interface Caller extends Member {
  credential: 'id_token' | 'api_key';
}

const INVALID_ID_TOKEN_CODES: unknown[] = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
];

export function getBearerToken(request: Request): string | null {
  return /^Bearer +(\S+)$/i.exec(request.get('authorization') ?? '')?.[1] ?? null;
}

/** Resolves with null for an invalid token. Any other failure is temporary, and is thrown. */
async function verifyIdToken(context: ServerContext, idToken: string): Promise<string | null> {
  try {
    return (await context.auth.verifyIdToken(idToken)).uid;
  } catch (error) {
    const isInvalid =
      typeof error === 'object' && error && 'code' in error && INVALID_ID_TOKEN_CODES.includes(error.code);
    if (isInvalid) return null;
    throw error;
  }
}

async function findCaller(context: ServerContext, token: string): Promise<Caller | null> {
  const credential = token.startsWith(API_KEY_PREFIX) ? 'api_key' : 'id_token';
  const userId =
    credential === 'api_key' ? (await findApiKey(context.db, token))?.userId : await verifyIdToken(context, token);
  // The member's document decides, not the token's claims, so that a removal or a new role applies at once.
  const member = userId ? await context.db.get(membersCollection, userId) : null;
  return member?.isActive ? { ...member, credential } : null;
}

/** Resolves with the member who may call `endpoint`, or throws a 401 or 403. */
export async function authenticateCaller(
  context: ServerContext,
  endpoint: Endpoint,
  request: Request,
): Promise<Caller> {
  const token = getBearerToken(request);
  const caller = token === null ? null : await findCaller(context, token);
  if (!caller) throw new ApiError(401, 'unauthenticated', 'Sign in, or send a valid API key as a Bearer token');
  if (endpoint.access === 'manager' && caller.role !== 'manager') {
    throw new ApiError(403, 'manager_required', 'Only a manager can do this');
  }
  if (endpoint.requiresSignIn && caller.credential === 'api_key') {
    throw new ApiError(403, 'sign_in_required', 'An API key cannot do this. Use the app');
  }
  return caller;
}
