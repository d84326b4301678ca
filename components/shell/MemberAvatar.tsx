import { Avatar } from '@/components/ui';
import type { Member } from '@/domain/member';
import { useMembers } from '@/hooks/session/useMembers';
import { useMediaSource } from '@/hooks/useMediaSource';
import type { Tone } from '@/lib/theme/tones';

interface MemberAvatarProps {
  member: Pick<Member, 'id' | 'displayName' | 'photoUrl'>;
  size?: number;
  statusTone?: Tone;
}

export function MemberAvatar({ member, ...props }: MemberAvatarProps) {
  const backgroundColor = useMembers().getMemberColor(member.id);
  const { data: source } = useMediaSource(member.photoUrl);
  return (
    <Avatar {...props} id={member.id} name={member.displayName} backgroundColor={backgroundColor} source={source} />
  );
}
