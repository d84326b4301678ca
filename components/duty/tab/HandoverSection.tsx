import { useNavigation } from '@react-navigation/native';
import { HandoverAlertList } from '@/components/duty/HandoverAlertList';
import { ScheduleAvatar } from '@/components/duty/ScheduleAvatar';
import { Card, Column, Row, Section, Text } from '@/components/ui';
import type { Zone } from '@/domain/zone';
import { useLatestHandover } from '@/hooks/duty/useLatestHandover';
import { useMembers } from '@/hooks/session/useMembers';
import { formatNearbyTime } from '@/lib/duty/schedule-text';

export function HandoverSection({ zone, now }: { zone: Zone; now: Date }) {
  const navigation = useNavigation();
  const { getMemberName } = useMembers();
  const handover = useLatestHandover(now);
  if (!handover) return null;
  const hasAlerts = handover.alerts.length > 0;

  return (
    <Section title="Latest handover" footer={hasAlerts ? 'These alerts were not closed at the handover.' : undefined}>
      <Card>
        <Row gap="md">
          <ScheduleAvatar userId={handover.userId} />
          <Column isFlexible>
            <Text variant="bodyStrong">{getMemberName(handover.userId)}</Text>
            <Text variant="bodySmall" color="textMuted">
              Went off duty {formatNearbyTime(zone, handover.createdAt, now)}
            </Text>
          </Column>
        </Row>
        <Text selectable>{handover.note}</Text>
      </Card>
      {hasAlerts && (
        <HandoverAlertList
          alerts={handover.alerts}
          onOpen={(alertId) => navigation.navigate('AlertDetail', { alertId })}
        />
      )}
    </Section>
  );
}
