import { Button, Column, ErrorState, Skeleton, SkeletonList } from '@/components/ui';
import { useUserStorage } from '@/hooks/session/useUserStorage';
import { useServices } from '@/lib/services/app-services';
import { endSession } from '@/lib/session/end-session';
import { PlainScreen } from './PlainScreen';

/** Shown between sign-in and the first answer about the member and the team. */
export function SessionPending({ error, onRetry }: { error: Error | null; onRetry(): void }) {
  const services = useServices();
  const storage = useUserStorage();

  if (error) {
    return (
      <PlainScreen>
        <ErrorState title="Your team didn't load" message={error.message} onRetry={onRetry} />
        <Button label="Sign out" variant="secondary" onPress={() => void endSession(services, storage, null)} />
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
