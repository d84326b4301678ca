import type { ReactNode } from 'react';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { EmptyState, StackScreen } from '@/components/ui';
import { getSourceEndpoint, type SourceDetails } from '@/domain/api/source-endpoints';
import { useSession } from '@/hooks/session/useSession';
import { usePollingInterval } from '@/hooks/sources/usePollingInterval';
import { ApiError } from '@/lib/api/api-error';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { ManagerGate } from './ManagerGate';
import { QueryPlaceholder } from './QueryPlaceholder';

interface SourceLoaderProps {
  sourceId: string;
  title: string;
  children: (source: SourceDetails) => ReactNode;
}

/** Renders the screen in `children` once the source has loaded, and every other state itself. */
export function SourceLoader({ sourceId, title, children }: SourceLoaderProps) {
  const options = { enabled: useSession().isManager, refetchInterval: usePollingInterval(5) };
  const query = useApiQuery(getSourceEndpoint, { params: { sourceId } }, options);
  const isDeleted = query.error instanceof ApiError && query.error.status === 404;

  if (query.data && !isDeleted) return <ManagerGate title={title}>{children(query.data)}</ManagerGate>;
  return (
    <ManagerGate title={title}>
      <StackScreen title={title} banner={<OfflineBanner />}>
        {isDeleted ? (
          <EmptyState icon="link-off" title="This source was deleted" message="Go back to see the other sources." />
        ) : (
          <QueryPlaceholder query={query} errorTitle="Couldn't load this source" />
        )}
      </StackScreen>
    </ManagerGate>
  );
}
