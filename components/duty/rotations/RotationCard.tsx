import { ScheduleAvatar } from '@/components/duty/ScheduleAvatar';
import { Card, Column, Icon, Pill, Row, Text } from '@/components/ui';
import type { Rotation } from '@/domain/rotation';
import { useMembers } from '@/hooks/session/useMembers';
import { describeRotation } from '@/lib/duty/schedule-text';
import { getFirstName } from '@/lib/format/words';

const MAX_AVATAR_COUNT = 6;

export function RotationCard({ rotation, onPress }: { rotation: Rotation; onPress?: () => void }) {
  const { getMemberName } = useMembers();
  const { name, tier, userIds } = rotation;
  return (
    <Card accessibilityLabel={`${name}, ${describeRotation(rotation)}`} onPress={onPress}>
      <Row>
        <Column isFlexible>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="bodySmall" color="textMuted">
            {describeRotation(rotation)}
          </Text>
        </Column>
        {tier === 'backup' && <Pill label="Backup" />}
        {onPress && <Icon name="chevron-right" size={20} color="textMuted" />}
      </Row>
      <Row gap="xs">
        {userIds.slice(0, MAX_AVATAR_COUNT).map((userId, index) => (
          <ScheduleAvatar key={index} userId={userId} />
        ))}
      </Row>
      <Text variant="caption" color="textMuted">
        {userIds.map((userId) => getFirstName(getMemberName(userId))).join(', then ')}
      </Text>
    </Card>
  );
}
