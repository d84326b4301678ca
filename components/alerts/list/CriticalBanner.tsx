import { Row, Text } from '@/components/ui';
import type { Alert } from '@/domain/alert';
import { hasNextLevel } from '@/domain/escalation-policy';
import { SECOND_MS } from '@/domain/primitives';
import { useNow } from '@/hooks/useNow';
import { getAlertWarning, WARNING_LABELS } from '@/lib/alerts/alert-warning';
import { formatTimer } from '@/lib/format/duration';
import { createThemedStyles } from '@/lib/theme/themed-styles';
import { radii, spacing } from '@/lib/theme/tokens';

export function CriticalBanner({ alert }: { alert: Alert }) {
  const styles = useStyles();
  const warning = getAlertWarning(alert);
  const verb = hasNextLevel(alert.escalationLevels, alert.escalationLevel) ? 'Escalates' : 'Stops';
  return (
    <Row justify="space-between" style={styles.banner}>
      <Text variant="overline" color="onFill">
        Critical
      </Text>
      {warning ? (
        <Text variant="captionStrong" color="onFill">
          {WARNING_LABELS[warning]}
        </Text>
      ) : (
        alert.nextEscalationAt && <Countdown verb={verb} deadline={alert.nextEscalationAt} />
      )}
    </Row>
  );
}

function Countdown({ verb, deadline }: { verb: string; deadline: Date }) {
  const remainingMs = deadline.getTime() - useNow(SECOND_MS).getTime();
  return (
    <Text variant="captionStrong" color="onFill" role="timer" isTabular>
      {remainingMs > 0 ? `${verb} in ${formatTimer(remainingMs)}` : `${verb} now`}
    </Text>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  // The negative margin overlaps the card's border, so that no seam shows at the corners.
  banner: {
    margin: -1,
    marginBottom: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderTopLeftRadius: radii.card - 1,
    borderTopRightRadius: radii.card - 1,
    backgroundColor: tones.critical.fill,
  },
}));
