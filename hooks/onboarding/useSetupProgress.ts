import { getAlertsCollection, getSourcesCollection } from '@/domain/collections';
import { useMembers } from '@/hooks/session/useMembers';
import { useSession } from '@/hooks/session/useSession';
import { useLiveQuery } from '@/lib/firestore/useLiveQuery';

export type SetupStep = 'member' | 'source' | 'alert';

/** Returns whether each step of the team's set-up is done, or null until that is known. */
export function useSetupProgress(): Record<SetupStep, boolean> | null {
  const { member, team } = useSession();
  const { members, isLoading } = useMembers();
  const { data: sources } = useLiveQuery(getSourcesCollection(team.id), { orderBy: ['lastEventAt', 'desc'], limit: 1 });
  const { data: receivedAlerts } = useLiveQuery(getAlertsCollection(team.id), {
    where: [['notifiedUserIds', 'array-contains', member.id]],
    limit: 1,
  });

  if (isLoading || !sources || !receivedAlerts) return null;
  return { member: members.length > 1, source: Boolean(sources[0]?.lastEventAt), alert: receivedAlerts.length > 0 };
}
