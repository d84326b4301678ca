import { MemberAvatar } from '@/components/shell/MemberAvatar';
import { useMembers } from '@/hooks/session/useMembers';

const AVATAR_SIZE = 36;

export function ScheduleAvatar({ userId }: { userId: string }) {
  const { membersById, getMemberName } = useMembers();
  const member = membersById.get(userId) ?? { id: userId, displayName: getMemberName(userId), photoUrl: null };
  return <MemberAvatar member={member} size={AVATAR_SIZE} />;
}
