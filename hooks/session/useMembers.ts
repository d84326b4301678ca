import { useMemo } from 'react';
import { membersCollection } from '@/domain/collections';
import { useLiveQuery } from '@/lib/firestore/useLiveQuery';
import { useSession } from './useSession';

const UNKNOWN_MEMBER_NAME = 'A teammate';

/** `members` holds the active members by name. `membersById` also holds removed ones, whose names history shows. */
export function useMembers() {
  const { team } = useSession();
  const { data, isLoading, error, retry } = useLiveQuery(membersCollection, {
    where: [['teamId', '==', team.id]],
    persist: true,
  });

  const directory = useMemo(() => {
    const allMembers = data ?? [];
    const membersById = new Map(allMembers.map((member) => [member.id, member]));
    return {
      members: allMembers.filter(({ isActive }) => isActive).sort((a, b) => a.displayName.localeCompare(b.displayName)),
      membersById,
      getMemberName: (userId: string) => membersById.get(userId)?.displayName ?? UNKNOWN_MEMBER_NAME,
    };
  }, [data]);

  return { ...directory, isLoading, error, retry };
}
