import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Button, Column, IconTile, Row, Text, Touchable } from '@/components/ui';
import type { Alert } from '@/domain/alert';
import { useAlertView } from '@/hooks/alerts/useAlertView';
import { usePillPosition } from '@/hooks/alerts/usePillPosition';
import { useRowAnnouncement } from '@/hooks/alerts/useRowAnnouncement';
import { useStatusChange } from '@/hooks/alerts/useStatusChange';
import { createThemedStyles } from '@/lib/theme/themed-styles';
import { radii, spacing } from '@/lib/theme/tokens';
import { StatusPill } from '../StatusPill';
import { AlertIcon } from './AlertIcon';
import { AlertRowCaption } from './AlertRowCaption';
import { CriticalBanner } from './CriticalBanner';
import { NewRowHighlight } from './NewRowHighlight';
import { SwipeActions } from './SwipeActions';

interface AlertRowProps {
  alert: Alert;
  isSelecting: boolean;
  isSelected: boolean;
  onToggle: (alertId: string) => void;
  onRequestClose: (alertId: string) => void;
}

export const AlertRow = memo(function AlertRow({
  alert: storedAlert,
  isSelecting,
  isSelected,
  onToggle,
  onRequestClose,
}: AlertRowProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const changeStatus = useStatusChange();
  const view = useAlertView(storedAlert);
  const { alert, canAcknowledge, canClose } = view;
  const announcement = useRowAnnouncement(view);
  const isUrgent = alert.severity === 'critical' && alert.status === 'open';
  const hasButton = isUrgent && canAcknowledge && !isSelecting;
  const pillPosition = usePillPosition({ hasButton, isPending: Boolean(view.pendingAction) });

  const acknowledgeAlert = () => changeStatus('acknowledge', [alert.id]);
  const requestClose = () => onRequestClose(alert.id);
  const toggleSelection = () => onToggle(alert.id);
  const actions = [
    ...(canAcknowledge ? [{ name: 'acknowledge', label: 'Acknowledge', run: acknowledgeAlert }] : []),
    ...(canClose
      ? [
          { name: 'close', label: 'Close', run: requestClose },
          { name: 'select', label: 'Select', run: toggleSelection },
        ]
      : []),
  ];

  return (
    <SwipeActions
      onAcknowledge={canAcknowledge && !isSelecting ? acknowledgeAlert : undefined}
      onClose={canClose && !isSelecting ? requestClose : undefined}
    >
      <View style={[styles.card, isUrgent && styles.urgentCard, isSelected && styles.selectedCard]}>
        {isUrgent && <CriticalBanner alert={alert} />}
        <Touchable
          role={isSelecting ? 'checkbox' : 'button'}
          aria-checked={isSelecting ? isSelected : undefined}
          aria-label={announcement}
          accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ name }) => name === nativeEvent.actionName)?.run()
          }
          onPress={isSelecting ? toggleSelection : () => navigation.navigate('AlertDetail', { alertId: alert.id })}
          onLongPress={canClose ? toggleSelection : undefined}
          style={styles.summary}
        >
          {isSelected ? (
            <IconTile icon="check-bold" tone="neutral" />
          ) : (
            <AlertIcon alert={alert} isPulsing={isUrgent} />
          )}
          <Column isFlexible style={styles.texts}>
            <Text variant={isUrgent ? 'heading' : 'bodyStrong'} numberOfLines={2}>
              {alert.title}
            </Text>
            <AlertRowCaption view={view} hasBanner={isUrgent} />
            {pillPosition === 'below' && (
              <Row>
                <StatusPill view={view} isCompact />
              </Row>
            )}
          </Column>
          {pillPosition === 'trailing' && (
            <View style={styles.status}>
              <StatusPill view={view} isCompact />
            </View>
          )}
        </Touchable>
        {hasButton && (
          <Button
            label="Acknowledge"
            accessibilityLabel={`Acknowledge ${alert.title}`}
            icon="check-bold"
            variant="critical"
            onPress={acknowledgeAlert}
            style={styles.acknowledge}
          />
        )}
        <NewRowHighlight key={alert.id} alert={alert} />
      </View>
    </SwipeActions>
  );
});

const useStyles = createThemedStyles(({ colors, tones }) => ({
  card: { borderRadius: radii.card, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  urgentCard: { borderWidth: 2, borderColor: tones.critical.fill, boxShadow: `0 4px 14px ${tones.critical.glow}` },
  selectedCard: { borderColor: colors.primary, backgroundColor: colors.muted },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  texts: { gap: 2 },
  status: { maxWidth: '32%', marginLeft: -spacing.xs },
  acknowledge: { marginHorizontal: spacing.md, marginBottom: spacing.md },
}));
