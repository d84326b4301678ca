import { membersCollection } from '@/domain/collections';
import type { Member } from '@/domain/member';
import { useLiveQuery } from '@/lib/firestore/useLiveQuery';
import { getMemberDirectory } from '@/lib/team/member-directory';
import { useSession } from './useSession';

const NO_MEMBERS: Member[] = [];

export function useMembers() {
  const { team } = useSession();
  const { data, isLoading, error, retry } = useLiveQuery(membersCollection, {
    where: [['teamId', '==', team.id]],
    persist: true,
  });
  return { ...getMemberDirectory(data ?? NO_MEMBERS), isLoading, error, retry };
}
