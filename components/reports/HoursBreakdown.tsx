import { useState } from 'react';
import { ListGroup, Section, SegmentedControl } from '@/components/ui';
import type { MemberHours } from '@/domain/api/report-endpoints';
import { formatCalendarDate } from '@/domain/zone-format';
import { formatMinutes } from '@/lib/format/duration';
import { formatDateRange, formatScheduleTotals } from '@/lib/reports/report-text';
import { FigureRow } from './FigureRow';

const MAX_DEFAULT_WEEK_COUNT = 10;
const UNIT_OPTIONS = [
  { value: 'weeks', label: 'Weeks' },
  { value: 'months', label: 'Months' },
] as const;

export function HoursBreakdown({ hours }: { hours: MemberHours }) {
  const [unit, setUnit] = useState<'weeks' | 'months'>(
    hours.weeks.length > MAX_DEFAULT_WEEK_COUNT ? 'months' : 'weeks',
  );
  return (
    <Section title="Totals" footer="Only the days in the period count. Weeks start on Monday.">
      <SegmentedControl label="Totals by" options={UNIT_OPTIONS} value={unit} onChange={setUnit} />
      <ListGroup>
        {[...hours[unit]].reverse().map((group) => (
          <FigureRow
            key={group.from}
            title={unit === 'weeks' ? formatDateRange(group) : formatCalendarDate(group.from, 'MMMM yyyy')}
            value={formatMinutes(group.sessionMinutes)}
            detail={formatScheduleTotals(group)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
