import type { ReactNode } from 'react';
import { Banner, Column, EmptyState, ErrorState, Skeleton, SkeletonList } from '@/components/ui';
import { ApiError, getErrorMessage } from '@/lib/api/api-error';
import { radii } from '@/lib/theme/tokens';

interface ReportLoaderProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Shows every state that comes before a report. Figures that could not be refreshed stay, under a warning. */
export function ReportLoader<Data>({ query: { data, error, refetch }, children }: ReportLoaderProps<Data>) {
  const retry = () => void refetch();
  if (data !== undefined) {
    return (
      <>
        {error && (
          <Banner
            tone="major"
            icon="sync-alert"
            title="These figures may be out of date"
            action={{ label: 'Retry', onPress: retry }}
          />
        )}
        {children(data)}
      </>
    );
  }
  if (error instanceof ApiError && error.code === 'range_too_large') {
    return <EmptyState icon="calendar-alert" tone="major" title="Too much for one report" message={error.message} />;
  }
  if (error) return <ErrorState title="Couldn't load the report" message={getErrorMessage(error)} onRetry={retry} />;
  return (
    <Column gap="lg">
      <Skeleton height={220} radius={radii.card} />
      <SkeletonList rowCount={3} />
    </Column>
  );
}
