import type { ScreenProps } from '@/app/navigation/routes';
import { AlertDetail } from '@/components/alerts/detail/AlertDetail';
import { AlertDetailSkeleton } from '@/components/alerts/detail/AlertDetailSkeleton';
import { EmptyState, ErrorState, StackScreen } from '@/components/ui';
import { useAlert } from '@/hooks/alerts/useAlert';

export function AlertDetailScreen({ route, navigation }: ScreenProps<'AlertDetail'>) {
  const { alert, error, retry } = useAlert(route.params.alertId);

  // A notification can replace the route's alert, and a half-written note must not move to the new one.
  if (alert) return <AlertDetail key={alert.id} alert={alert} />;
  return (
    <StackScreen>
      {error && <ErrorState title="Couldn't load this alert" message={error.message} onRetry={retry} />}
      {!error && alert === undefined && <AlertDetailSkeleton />}
      {!error && alert === null && (
        <EmptyState
          icon="bell-remove-outline"
          title="Alert not found"
          message="It was not accepted, or it belongs to another team."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      )}
    </StackScreen>
  );
}
