import { Button, Column, Icon, Row, Text } from '@/components/ui';
import { useMembers } from '@/hooks/session/useMembers';
import { useOnDuty } from '@/hooks/session/useOnDuty';
import { useSession } from '@/hooks/session/useSession';
import { PENDING_NOTICES } from '@/lib/alerts/alert-view';
import { openUrl } from '@/lib/open-url';
import { createThemedStyles } from '@/lib/theme/themed-styles';
import { radii, spacing } from '@/lib/theme/tokens';

const MAX_CONTACT_COUNT = 3;

/** A voice call often works where mobile data does not, so an unsent alert offers one. */
export function UnsentAlertCard() {
  const styles = useStyles();
  const { member } = useSession();
  const { onDutyUserIds } = useOnDuty();
  const teammates = useMembers().members.filter(({ id, phone }) => id !== member.id && phone !== null);
  const onDutyTeammates = teammates.filter(({ id }) => onDutyUserIds.includes(id));
  const contacts = (onDutyTeammates.length > 0 ? onDutyTeammates : teammates).slice(0, MAX_CONTACT_COUNT);

  function getCallHint(): string {
    if (onDutyTeammates.length > 0) return "If it can't wait, call whoever is on duty.";
    return contacts.length > 0 ? "If it can't wait, call a teammate." : 'No teammate has a phone number to call.';
  }

  return (
    <Column gap="sm" style={styles.card}>
      <Row accessible role="alert">
        <Icon name="cloud-alert" size={26} color="onFill" />
        <Text variant="heading" color="onFill">
          {PENDING_NOTICES.createAlert}
        </Text>
      </Row>
      <Text
        variant="bodySmall"
        color="onFill"
      >{`This alert is saved, and is sent when you reconnect. ${getCallHint()}`}</Text>
      {contacts.map(({ id, displayName, phone }) => (
        <Button
          key={id}
          label={`Call ${displayName}`}
          icon="phone"
          variant="secondary"
          size="large"
          onPress={() => openUrl(`tel:${phone}`)}
        />
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  card: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: tones.critical.fill },
}));
