import { signOut } from 'firebase/auth';
import { Button, Column, ErrorState, Skeleton, SkeletonList } from '@/components/ui';
import { useServices } from '@/lib/services/app-services';
import { useSignOutStore } from '@/lib/stores/sign-out-store';
import { PlainScreen } from './PlainScreen';

/** Shown between sign-in and the first answer about the member and the team. */
export function SessionPending({ error, onRetry }: { error: Error | null; onRetry(): void }) {
  const { auth } = useServices();

  /** Unlike `endSession`, this keeps queued actions, since this screen cannot ask about them. */
  function requestSignOut() {
    useSignOutStore.setState({ reason: 'requested' });
    void signOut(auth);
  }

  if (error) {
    return (
      <PlainScreen>
        <ErrorState title="Couldn't load your team" message={error.message} onRetry={onRetry} />
        <Button label="Sign out" variant="secondary" onPress={requestSignOut} />
      </PlainScreen>
    );
  }

  return (
    <PlainScreen>
      <Column gap="sm">
        <Skeleton width={110} height={28} />
        <Skeleton width={150} height={14} />
      </Column>
      <SkeletonList rowCount={5} />
    </PlainScreen>
  );
}
