import { BarChart, Column, Row, Text } from '@/components/ui';
import { createRangeBars, type DayValue } from '@/lib/reports/range-bars';

const CHART_HEIGHT = 96;

interface RangeChartProps {
  days: readonly DayValue[];
  today: string;
  formatValue: (value: number) => string;
}

export function RangeChart({ days, today, formatValue }: RangeChartProps) {
  const { unit, bars } = createRangeBars(days, today, formatValue);
  const maxValue = Math.max(...bars.map(({ value }) => value));
  return (
    <Column gap="sm">
      <Row justify="space-between" isWrapping>
        <Text variant="caption" color="textMuted">
          Per {unit}
        </Text>
        <Text variant="caption" color="textMuted" isTabular>
          Highest: {formatValue(maxValue)}
        </Text>
      </Row>
      <BarChart bars={bars} height={CHART_HEIGHT} />
    </Column>
  );
}
