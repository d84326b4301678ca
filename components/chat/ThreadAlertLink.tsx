import { useNavigation } from '@react-navigation/native';
import { AlertIcon } from '@/components/alerts/list/AlertIcon';
import { Card, Column, Icon, Row, Skeleton, Text } from '@/components/ui';
import { useAlert } from '@/hooks/alerts/useAlert';
import { capitalize } from '@/lib/format/words';

/** The thread's alert with its current status. It opens the alert even while that is not loaded. */
export function ThreadAlertLink({ alertId }: { alertId: string }) {
  const navigation = useNavigation();
  const { alert, error } = useAlert(alertId);
  if (alert === undefined && !error) return <Skeleton height={70} />;

  return (
    <Card
      accessibilityLabel={alert ? `Open alert: ${alert.title}` : 'Open alert'}
      onPress={() => navigation.navigate('AlertDetail', { alertId }, { pop: true })}
    >
      <Row gap="md">
        {alert && <AlertIcon alert={alert} isPulsing={false} />}
        <Column isFlexible>
          <Text variant="bodyStrong" numberOfLines={1}>
            {alert?.title ?? 'Open alert'}
          </Text>
          {alert && (
            <Text variant="bodySmall" color="textMuted" numberOfLines={1}>
              {capitalize(alert.severity)} · {capitalize(alert.status)}
            </Text>
          )}
        </Column>
        <Icon name="chevron-right" size={20} color="textMuted" />
      </Row>
    </Card>
  );
}
