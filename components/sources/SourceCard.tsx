import { Card, Column, Icon, IconTile, Pill, Row, Text, Touchable } from '@/components/ui';
import type { SourceDetails } from '@/domain/api/source-endpoints';
import { getMaintenanceEnd } from '@/domain/source';
import { describeLastEvent, getCurrentError } from '@/lib/sources/source-text';
import { SOURCE_KINDS } from './source-kinds';
import { SourceAddress } from './SourceAddress';

function getWarning(source: SourceDetails, now: Date) {
  if (getMaintenanceEnd(source, now)) return { label: 'In maintenance', tone: 'major', icon: 'wrench' } as const;
  if (source.heartbeat?.missedAt) return { label: 'Silent', tone: 'critical', icon: 'heart-broken' } as const;
  if (getCurrentError(source)) return { label: 'Event refused', tone: 'critical', icon: 'alert-circle' } as const;
  return null;
}

export function SourceCard({ source, now, onPress }: { source: SourceDetails; now: Date; onPress: () => void }) {
  const warning = getWarning(source, now);
  const activity = describeLastEvent(source, now);
  const healthyTone = source.lastEventAt ? 'info' : 'neutral';
  return (
    <Card>
      <Touchable
        aria-label={source.name}
        accessibilityHint={warning ? `${warning.label}. ${activity}` : activity}
        onPress={onPress}
      >
        <Row gap="md">
          <IconTile icon={SOURCE_KINDS[source.kind].icon} tone={warning?.tone ?? healthyTone} />
          <Column isFlexible>
            <Text variant="bodyStrong">{source.name}</Text>
            <Row isWrapping gap="xs">
              {warning && <Pill {...warning} />}
              <Text variant="bodySmall" color="textMuted">
                {activity}
              </Text>
            </Row>
          </Column>
          <Icon name="chevron-right" size={20} color="textMuted" />
        </Row>
      </Touchable>
      <SourceAddress source={source} isCompact />
    </Card>
  );
}
