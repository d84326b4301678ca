import { GrpcStatus } from 'firebase-admin/firestore';

function hasCode(error: unknown, codes: unknown[]): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && codes.includes(error.code);
}

/** Another commit came first, and this one was not applied. */
export function isConflict(error: unknown): boolean {
  const { ALREADY_EXISTS, FAILED_PRECONDITION, NOT_FOUND, ABORTED } = GrpcStatus;
  return hasCode(error, [ALREADY_EXISTS, FAILED_PRECONDITION, NOT_FOUND, ABORTED]);
}

/** The commit may have been applied although its call failed. */
export function isOutcomeUnknown(error: unknown): boolean {
  const { UNKNOWN, DEADLINE_EXCEEDED, INTERNAL, UNAVAILABLE } = GrpcStatus;
  return hasCode(error, [UNKNOWN, DEADLINE_EXCEEDED, INTERNAL, UNAVAILABLE]);
}
