import { Column, Row, Skeleton } from '@/components/ui';
import { radii } from '@/lib/theme/tokens';

export function AlertDetailSkeleton() {
  return (
    <Column gap="md" accessible role="progressbar" aria-label="Loading">
      <Row>
        <Skeleton width={64} height={22} radius={radii.full} />
        <Skeleton width={52} height={22} radius={radii.full} />
      </Row>
      <Skeleton width="75%" height={28} />
      <Skeleton width="90%" height={16} />
      <Skeleton height={76} radius={radii.card} />
      <Skeleton height={120} radius={radii.card} />
    </Column>
  );
}
