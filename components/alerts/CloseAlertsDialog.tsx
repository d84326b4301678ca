import { ConfirmDialog } from '@/components/ui';
import { useStatusChange } from '@/hooks/alerts/useStatusChange';

interface CloseAlertsDialogProps {
  /** The dialog is visible while this is not empty. */
  alertIds: readonly string[];
  onDismiss: () => void;
  onConfirm?: () => void;
}

export function CloseAlertsDialog({ alertIds, onDismiss, onConfirm }: CloseAlertsDialogProps) {
  const changeStatus = useStatusChange();
  const isSingle = alertIds.length === 1;
  return (
    <ConfirmDialog
      isVisible={alertIds.length > 0}
      title={isSingle ? 'Close this alert?' : `Close ${alertIds.length} alerts?`}
      message="Nobody is notified again, and a closed alert can't be reopened."
      confirmLabel={isSingle ? 'Close alert' : 'Close alerts'}
      onDismiss={onDismiss}
      onConfirm={() => {
        changeStatus('close', alertIds);
        onDismiss();
        onConfirm?.();
      }}
    />
  );
}
