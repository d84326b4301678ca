import { ErrorState, SkeletonList } from '@/components/ui';
import { getErrorMessage } from '@/lib/api/api-error';

interface QueryPlaceholderProps {
  query: { error: Error | null; refetch: () => unknown };
  errorTitle: string;
}

/** Stands in for a query that has no data yet. */
export function QueryPlaceholder({ query: { error, refetch }, errorTitle }: QueryPlaceholderProps) {
  if (!error) return <SkeletonList rowCount={3} />;
  return <ErrorState title={errorTitle} message={getErrorMessage(error)} onRetry={refetch} />;
}
