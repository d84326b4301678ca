import { useChatChannels } from './useChatChannels';
import { useReadMarks } from './useReadMarks';

/** The unread messages of the team channel and of the first page of threads. */
export function useChatBadgeCount(): number {
  const { teamChannel, threads = [] } = useChatChannels();
  const { getUnreadCount } = useReadMarks();
  return [teamChannel, ...threads].reduce((total, channel) => total + getUnreadCount(channel), 0);
}
