import { getRotationsCollection } from '@/domain/rotation';
import { useSession } from '@/hooks/session/useSession';
import { useLiveQuery } from '@/lib/firestore/useLiveQuery';

export function useRotations() {
  const { team } = useSession();
  return useLiveQuery(getRotationsCollection(team.id), { orderBy: ['name', 'asc'], persist: true });
}
