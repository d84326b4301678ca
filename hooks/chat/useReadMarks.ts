import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { type ChatChannel, countUnreadMessages } from '@/domain/chat';
import { useSession } from '@/hooks/session/useSession';
import { useUserStorage } from '@/hooks/session/useUserStorage';
import { advanceReadMark, createReadMarks, getReadMark, type ReadMarks, readMarksSchema } from '@/lib/chat/read-marks';
import { getServerNow } from '@/lib/stores/clock-store';
import type { KeyValueStorage } from '@/lib/user-storage';

const STORAGE_KEY = 'chat-read-marks';

/** A full disk costs only the marks at the next launch. */
function saveMarks(storage: KeyValueStorage, marks: ReadMarks): ReadMarks {
  void storage.setItem(STORAGE_KEY, JSON.stringify(marks)).catch(() => undefined);
  return marks;
}

async function loadMarks(storage: KeyValueStorage): Promise<ReadMarks> {
  const storedMarks = readMarksSchema.safeParse(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? 'null')).data;
  return storedMarks ?? saveMarks(storage, createReadMarks(getServerNow()));
}

/** The marks are stored on the phone, so that reading also works offline. */
export function useReadMarks() {
  const userId = useSession().member.id;
  const storage = useUserStorage();
  const queryClient = useQueryClient();
  const { data: marks } = useQuery({
    queryKey: [STORAGE_KEY, userId],
    queryFn: () => loadMarks(storage),
    staleTime: Infinity,
  });

  const markRead = useCallback(
    (channelId: string, timeMs: number) => {
      queryClient.setQueryData<ReadMarks>(
        [STORAGE_KEY, userId],
        (current) => current && saveMarks(storage, advanceReadMark(current, channelId, timeMs)),
      );
    },
    [queryClient, storage, userId],
  );

  return {
    isLoaded: marks !== undefined,
    markRead,
    getUnreadCount: (channel: ChatChannel | null | undefined) =>
      marks && channel ? countUnreadMessages(channel, userId, getReadMark(marks, channel.id)) : 0,
  };
}
