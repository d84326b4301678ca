import { useEffect, useMemo } from 'react';
import { membersCollection, teamsCollection } from '@/domain/collections';
import { PERMISSION_DENIED_CODE } from '@/lib/firestore/live-result';
import { useLiveDocument } from '@/lib/firestore/useLiveDocument';
import { useServices } from '@/lib/services/app-services';
import { endSession } from '@/lib/session/end-session';
import type { Session } from './useSession';
import { useUserStorage } from './useUserStorage';

/** Follows the user's member and team documents, and ends the session when the member is removed. */
export function useLiveSession(userId: string) {
  const services = useServices();
  const storage = useUserStorage();
  const liveMember = useLiveDocument(membersCollection, userId, { persist: true });
  const member = liveMember.data;
  const liveTeam = useLiveDocument(teamsCollection, member?.teamId ?? null, { persist: true });
  const team = liveTeam.data;
  const isRemoved = member === null || member?.isActive === false || liveMember.error?.code === PERMISSION_DENIED_CODE;

  useEffect(() => {
    // Firestore also denies access after a sign-out, which is not a removal.
    if (isRemoved && services.auth.currentUser?.uid === userId) void endSession(services, storage, 'removed');
  }, [isRemoved, services, storage, userId]);

  const session = useMemo<Session | null>(
    () => (member && team && !isRemoved ? { member, team, isManager: member.role === 'manager' } : null),
    [member, team, isRemoved],
  );

  return {
    session,
    error: isRemoved ? null : (liveMember.error ?? liveTeam.error),
    retry: liveMember.error ? liveMember.retry : liveTeam.retry,
  };
}
