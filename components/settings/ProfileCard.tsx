import { MemberAvatar } from '@/components/shell/MemberAvatar';
import { Card, Column, Icon, Row, Text } from '@/components/ui';
import { useSession } from '@/hooks/session/useSession';
import { ROLE_DETAILS } from '@/lib/team/member-status';

export function ProfileCard({ onPress }: { onPress: () => void }) {
  const { member, team } = useSession();
  return (
    <Card accessibilityLabel="Profile" onPress={onPress}>
      <Row gap="md">
        <MemberAvatar member={member} size={64} />
        <Column isFlexible>
          <Text variant="heading" numberOfLines={2}>
            {member.displayName}
          </Text>
          <Text variant="bodySmall" color="textMuted" numberOfLines={2}>
            {ROLE_DETAILS[member.role].label} · {team.name}
          </Text>
          <Text variant="bodySmall" color="link">
            Photo, number and channels
          </Text>
        </Column>
        <Icon name="chevron-right" size={20} color="textMuted" />
      </Row>
    </Card>
  );
}
