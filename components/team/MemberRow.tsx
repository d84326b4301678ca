import { useNavigation } from '@react-navigation/native';
import { MemberAvatar } from '@/components/shell/MemberAvatar';
import { IconButton, ListRow, Pill } from '@/components/ui';
import type { Member } from '@/domain/member';
import { useSession } from '@/hooks/session/useSession';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { getContactActions } from '@/lib/team/contact-actions';
import { formatStatusLabel, MemberStatus, type MemberStatusProps } from './MemberStatus';

const MIN_FULL_AVATAR_WIDTH = 360;

function ContactButtons({ member: { id, phone, displayName } }: { member: Member }) {
  if (id === useSession().member.id) return <Pill label="You" />;
  if (phone === null) return <Pill label="No number" />;
  return getContactActions(phone).map(({ label, ...action }) => (
    <IconButton key={label} {...action} label={`${label} ${displayName}`} variant="muted" />
  ));
}

export function MemberRow(props: MemberStatusProps) {
  const navigation = useNavigation();
  const { member, isOnDuty } = props;
  const avatarSize = useIsNarrow(MIN_FULL_AVATAR_WIDTH) ? 32 : 44;
  return (
    <ListRow
      leading={<MemberAvatar member={member} size={avatarSize} statusTone={isOnDuty ? 'success' : undefined} />}
      title={member.displayName}
      subtitle={<MemberStatus {...props} />}
      accessibilityLabel={`${member.displayName}, ${formatStatusLabel(props)}`}
      trailing={<ContactButtons member={member} />}
      onPress={() => navigation.navigate('Member', { userId: member.id })}
    />
  );
}
