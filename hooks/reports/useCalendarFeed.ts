import {
  createCalendarFeedEndpoint,
  getCalendarFeedEndpoint,
  revokeCalendarFeedEndpoint,
} from '@/domain/api/calendar-feed-endpoints';
import { useApiCommand } from '@/lib/api/useApiCommand';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { showToast } from '@/lib/stores/toast-store';

export function useCalendarFeed() {
  const createOptions = (successMessage: string) => ({
    invalidates: [getCalendarFeedEndpoint],
    onSuccess: () => showToast(successMessage, { tone: 'success' }),
  });
  return {
    feed: useApiQuery(getCalendarFeedEndpoint, {}),
    create: useApiCommand(createCalendarFeedEndpoint, createOptions('Your new link is ready')),
    revoke: useApiCommand(revokeCalendarFeedEndpoint, createOptions('The calendar feed is off')),
  };
}
