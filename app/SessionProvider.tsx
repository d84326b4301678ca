import { type ReactNode, useState } from 'react';
import { SessionPending } from '@/components/shell/SessionPending';
import { OutboxContext } from '@/hooks/outbox/useOutbox';
import { useRunningOutbox } from '@/hooks/outbox/useRunningOutbox';
import { useLiveSession } from '@/hooks/session/useLiveSession';
import { useOnDuty } from '@/hooks/session/useOnDuty';
import { SessionContext } from '@/hooks/session/useSession';
import { UserStorageContext } from '@/hooks/session/useUserStorage';
import { delayCacheMisses } from '@/lib/firestore/delay-cache-misses';
import { createLiveCache, LiveCacheContext } from '@/lib/firestore/live-cache';
import { createFirestoreListen } from '@/lib/firestore/live-request';
import { useServices } from '@/lib/services/app-services';
import { createUserStorage } from '@/lib/user-storage';

interface SessionProviderProps {
  userId: string;
  children: ReactNode;
}

/** Provides everything that belongs to one user. Give it `userId` as its key, so that no state outlasts the user. */
export function SessionProvider({ userId, children }: SessionProviderProps) {
  const { firestore } = useServices();
  const [storage] = useState(() => createUserStorage(userId));
  const [liveCache] = useState(() => createLiveCache(delayCacheMisses(createFirestoreListen(firestore)), storage));

  return (
    <UserStorageContext value={storage}>
      <LiveCacheContext value={liveCache}>
        <MemberProvider userId={userId}>{children}</MemberProvider>
      </LiveCacheContext>
    </UserStorageContext>
  );
}

function MemberProvider({ userId, children }: SessionProviderProps) {
  const { session, error, retry } = useLiveSession(userId);
  if (!session) return <SessionPending error={error} onRetry={retry} />;

  return (
    <SessionContext value={session}>
      <OutboxProvider>{children}</OutboxProvider>
    </SessionContext>
  );
}

function OutboxProvider({ children }: { children: ReactNode }) {
  // Keeps the roster's listeners open, so that it is stored for offline use whichever screens were visited.
  useOnDuty();
  return <OutboxContext value={useRunningOutbox()}>{children}</OutboxContext>;
}
