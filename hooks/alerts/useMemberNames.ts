import { useMemo } from 'react';
import { useMembers } from '@/hooks/session/useMembers';
import { useSession } from '@/hooks/session/useSession';
import { createMemberNames, type MemberNames } from '@/lib/alerts/member-names';

export function useMemberNames(): MemberNames {
  const userId = useSession().member.id;
  const { members, getMemberName } = useMembers();
  return useMemo(() => createMemberNames(members, userId, getMemberName), [members, userId, getMemberName]);
}
