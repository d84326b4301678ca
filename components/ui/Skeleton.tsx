import type { DimensionValue } from 'react-native';
import Animated from 'react-native-reanimated';
import { useAppTheme } from '@/lib/theme/theme';
import { radii } from '@/lib/theme/tokens';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { usePulse } from './usePulse';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function Skeleton({ height, width = '100%', radius = radii.chip }: SkeletonProps) {
  const { border } = useAppTheme().colors;
  return <Animated.View style={[{ width, height, borderRadius: radius, backgroundColor: border }, usePulse(0.6)]} />;
}

export function SkeletonList({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <Column gap="sm" accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={44} height={44} radius={radii.tile} />
            <Column gap="sm" isFlexible>
              <Skeleton width={index % 2 === 0 ? '70%' : '55%'} height={14} />
              <Skeleton width="40%" height={10} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}
