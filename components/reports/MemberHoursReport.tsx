import { EmptyState } from '@/components/ui';
import type { DateRange } from '@/domain/date-range';
import { useMemberHours } from '@/hooks/reports/useMemberHours';
import type { TeamCalendar } from '@/hooks/reports/useTeamCalendar';
import { formatMinutes } from '@/lib/format/duration';
import { HoursBreakdown } from './HoursBreakdown';
import { HoursTotalCard } from './HoursTotalCard';
import { RangeChart } from './RangeChart';
import { ReportLoader } from './ReportLoader';
import { SessionList } from './SessionList';

interface MemberHoursReportProps extends TeamCalendar {
  userId: string;
  range: DateRange;
}

export function MemberHoursReport({ userId, range, zone, today }: MemberHoursReportProps) {
  return (
    <ReportLoader query={useMemberHours(userId, range)}>
      {(hours) =>
        hours.total.unionMinutes === 0 && hours.sessions.length === 0 ? (
          <EmptyState
            icon="clock-outline"
            title="No hours in this period"
            message="Hours count while the duty switch is on. Choose another period to see earlier ones."
          />
        ) : (
          <>
            <HoursTotalCard label="On duty" total={hours.total}>
              <RangeChart
                days={hours.days.map(({ date, sessionMinutes }) => ({ date, value: sessionMinutes }))}
                today={today}
                formatValue={formatMinutes}
              />
            </HoursTotalCard>
            <HoursBreakdown hours={hours} />
            {hours.sessions.length > 0 && <SessionList sessions={hours.sessions} zone={zone} />}
          </>
        )
      }
    </ReportLoader>
  );
}
