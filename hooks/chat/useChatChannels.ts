import { getChatChannelsCollection } from '@/domain/chat';
import { useSession } from '@/hooks/session/useSession';
import { usePageLimit } from '@/hooks/usePageLimit';
import { useLiveDocument } from '@/lib/firestore/useLiveDocument';
import { useLiveQuery } from '@/lib/firestore/useLiveQuery';

const PAGE_SIZE = 30;

/** `threads` are the alerts that have messages, by latest message. `teamChannel` is absent until its first message. */
export function useChatChannels() {
  const { team } = useSession();
  const collection = getChatChannelsCollection(team.id);
  const { limit, isFirstPage, raiseLimit } = usePageLimit(PAGE_SIZE);
  const { data, error, retry } = useLiveQuery(collection, {
    orderBy: ['lastMessageAt', 'desc'],
    limit,
    persist: isFirstPage,
  });
  const teamChannel = useLiveDocument(collection, team.id, { persist: true }).data;

  return {
    teamChannel,
    threads: data?.filter(({ id }) => id !== team.id),
    loadMore: data?.length === limit ? raiseLimit : undefined,
    error,
    retry,
  };
}
