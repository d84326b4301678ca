import { getShiftsCollection } from '@/domain/collections';
import { useSession } from '@/hooks/session/useSession';
import { useLiveDocument } from '@/lib/firestore/useLiveDocument';

export function useShift(shiftId: string) {
  const { team } = useSession();
  return useLiveDocument(getShiftsCollection(team.id), shiftId);
}
