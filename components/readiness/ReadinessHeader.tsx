import { Column, type IconName, IconTile, Row, Text } from '@/components/ui';
import { formatCount } from '@/domain/text';
import type { Readiness } from '@/lib/readiness/readiness-checks';
import { READINESS_APPEARANCE } from './readiness-appearance';

const HEADLINES: Record<Readiness['status'], { icon: IconName; title: string }> = {
  checking: { icon: 'shield-sync', title: 'Checking this phone' },
  ready: { icon: 'shield-check', title: 'Ready for alerts' },
  limited: { icon: 'shield-alert', title: 'You could miss an alert' },
  blocked: { icon: 'bell-off', title: "This phone won't ring" },
};

export function ReadinessHeader({ readiness: { status, checks } }: { readiness: Readiness }) {
  const { icon, title } = HEADLINES[status];
  const readyCount = checks.filter((check) => check.status === 'ready').length;
  return (
    <Row gap="lg" aria-live="polite">
      <IconTile icon={icon} tone={READINESS_APPEARANCE[status].tone} size={56} />
      <Column isFlexible>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text variant="bodySmall" color="textMuted">
          {readyCount} of {formatCount(checks.length, 'check')} passed
        </Text>
      </Column>
    </Row>
  );
}
