import { useNavigation } from '@react-navigation/native';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { Column, IconButton, StackScreen } from '@/components/ui';
import type { Alert } from '@/domain/alert';
import { useAlertView } from '@/hooks/alerts/useAlertView';
import { useRecordView } from '@/hooks/alerts/useRecordView';
import { AlertMedia } from '../media/AlertMedia';
import { AlertActionBar } from './AlertActionBar';
import { AlertParams } from './AlertParams';
import { AlertSummary } from './AlertSummary';
import { AnnotationList } from './AnnotationList';
import { AuditTrail } from './AuditTrail';
import { EscalationCard } from './EscalationCard';
import { OwnerBanner } from './OwnerBanner';
import { PendingBanner } from './PendingBanner';
import { WarningBanner } from './WarningBanner';
import { WorkItemMenu } from './WorkItemMenu';

export function AlertDetail({ alert: storedAlert }: { alert: Alert }) {
  const navigation = useNavigation();
  const view = useAlertView(storedAlert);
  const { alert, pendingAction } = view;
  const isOnServer = pendingAction?.type !== 'createAlert';
  const activeTone = alert.status === 'open' ? alert.severity : 'success';
  useRecordView(view);

  return (
    <StackScreen
      scrolledTitle={alert.title}
      tone={alert.status === 'closed' ? 'neutral' : activeTone}
      actions={
        isOnServer && (
          <>
            <IconButton
              icon="chat-outline"
              label="Chat about this alert"
              onPress={() => navigation.navigate('ChatChannel', { channelId: alert.id })}
            />
            {alert.status !== 'closed' && <WorkItemMenu alert={alert} />}
          </>
        )
      }
      footer={<AlertActionBar view={view} />}
    >
      <AlertSummary view={view} />
      <Column gap="sm">
        {pendingAction?.status === 'waiting' ? <PendingBanner action={pendingAction} /> : <OfflineBanner />}
        <WarningBanner alert={alert} />
        <OwnerBanner alert={alert} />
        {alert.nextEscalationAt && <EscalationCard alert={alert} deadline={alert.nextEscalationAt} />}
        <AlertMedia alert={alert} />
        <AlertParams alert={alert} />
      </Column>
      <AnnotationList alert={alert} />
      {isOnServer && <AuditTrail alert={alert} />}
    </StackScreen>
  );
}
