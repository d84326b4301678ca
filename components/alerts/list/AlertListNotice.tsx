import { Banner } from '@/components/ui';
import type { AlertList } from '@/hooks/alerts/useAlertList';
import { type AlertFilter, hasLocalCriteria } from '@/lib/alerts/alert-filter';
import { formatCount } from '@/domain/text';
import { INVALID_DOCUMENT_CODE } from '@/lib/firestore/live-result';

const SEARCHED_FIELDS = 'In title, text, source, category and parameters.';

/** Says when the rows are not the whole answer: the listener failed, alerts are unreadable, or a search is partial. */
export function AlertListNotice({ list, filter }: { list: AlertList; filter: AlertFilter }) {
  if (list.error) {
    if (list.alerts.length === 0) return null;
    if (list.error.code === INVALID_DOCUMENT_CODE) {
      return (
        <Banner
          tone="critical"
          icon="update"
          title="Some alerts can't be shown"
          message="Update the app to see them."
        />
      );
    }
    return (
      <Banner
        tone="critical"
        icon="sync-alert"
        title="This list is not updating"
        message={list.error.message}
        action={{ label: 'Retry', onPress: list.retry }}
      />
    );
  }
  if (!hasLocalCriteria(filter)) return null;

  const message =
    filter.searchText.trim() === '' ? 'Shows those that you have, or that were assigned to you.' : SEARCHED_FIELDS;
  const bannerProps = { tone: 'neutral', icon: 'text-search', message } as const;
  if (list.isStoredOnly) return <Banner {...bannerProps} title="Searched the alerts saved on this phone" />;
  if (!list.hasMore && !list.isLoading) return <Banner {...bannerProps} title="Searched the whole history" />;
  return (
    <Banner
      {...bannerProps}
      title={`Searched the newest ${formatCount(list.loadedCount, 'alert')}`}
      action={{ label: 'Search older', onPress: list.loadMore, isLoading: list.isLoading }}
    />
  );
}
