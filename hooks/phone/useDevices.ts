import { devicesCollection } from '@/domain/collections';
import { useSession } from '@/hooks/session/useSession';
import { useLiveQuery } from '@/lib/firestore/useLiveQuery';

/** The member's registered phones. The security rules require both filters. */
export function useDevices() {
  const { member } = useSession();
  return useLiveQuery(devicesCollection, {
    where: [
      ['teamId', '==', member.teamId],
      ['userId', '==', member.id],
    ],
    persist: true,
  });
}
