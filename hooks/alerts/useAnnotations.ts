import type { Annotation } from '@/domain/annotation';
import { getAnnotationsCollection } from '@/domain/collections';
import { useAlertActions } from '@/hooks/outbox/useOutbox';
import { useSession } from '@/hooks/session/useSession';
import { useLiveQuery } from '@/lib/firestore/useLiveQuery';
import { isQueued } from '@/lib/outbox/outbox-action';
import { usePageLimit } from '@/hooks/usePageLimit';

const PAGE_SIZE = 20;

type AnnotationView = Annotation & { isQueued?: boolean };

/** The alert's annotations, newest first, starting with those that are still in the Outbox. */
export function useAnnotations(alertId: string) {
  const { member, team } = useSession();
  const { limit, isFirstPage, raiseLimit } = usePageLimit(PAGE_SIZE);
  const {
    data = [],
    error,
    retry,
  } = useLiveQuery(getAnnotationsCollection(team.id, alertId), {
    orderBy: ['createdAt', 'desc'],
    limit,
    persist: isFirstPage,
  });
  const localAnnotations = useAlertActions(alertId)
    .filter((action) => action.type === 'annotate')
    .filter(({ payload }) => !data.some(({ id }) => id === payload.annotationId))
    .map((action) => ({
      id: action.payload.annotationId,
      alertId,
      userId: member.id,
      text: action.payload.text,
      createdAt: action.createdAt,
      isQueued: isQueued(action),
    }))
    .reverse();
  const annotations: AnnotationView[] = [...localAnnotations, ...data];
  return { annotations, error, retry, hasMore: data.length >= limit, loadMore: raiseLimit };
}
