import { useEffect, useMemo } from 'react';
import { useSession } from '@/hooks/session/useSession';
import { useUserStorage } from '@/hooks/session/useUserStorage';
import { onReconnectOrForeground } from '@/lib/app-state';
import { useLiveCache } from '@/lib/firestore/live-cache';
import { createUserOutbox } from '@/lib/outbox/create-user-outbox';
import type { Outbox } from '@/lib/outbox/outbox';
import { useServices } from '@/lib/services/app-services';

/** Creates the signed-in member's outbox, and runs it while the caller is mounted. */
export function useRunningOutbox(): Outbox {
  const services = useServices();
  const storage = useUserStorage();
  const liveCache = useLiveCache();
  const { member, team } = useSession();
  const outbox = useMemo(
    () => createUserOutbox({ services, storage, liveCache, userId: member.id, teamId: team.id }),
    [services, storage, liveCache, member.id, team.id],
  );

  useEffect(() => {
    void outbox.start();
    const unsubscribe = onReconnectOrForeground(outbox.flush);
    return () => {
      unsubscribe();
      outbox.stop();
    };
  }, [outbox]);

  return outbox;
}
