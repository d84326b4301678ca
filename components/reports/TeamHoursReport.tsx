import { ScheduleAvatar } from '@/components/duty/ScheduleAvatar';
import { ListGroup, Section } from '@/components/ui';
import { getTeamHoursEndpoint } from '@/domain/api/report-endpoints';
import type { DateRange } from '@/domain/date-range';
import { useMembers } from '@/hooks/session/useMembers';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { formatMinutes } from '@/lib/format/duration';
import { formatScheduleTotals } from '@/lib/reports/report-text';
import { REPORT_TIMEOUT_MS } from '@/lib/reports/report-timeout';
import { FigureRow } from './FigureRow';
import { HoursTotalCard } from './HoursTotalCard';
import { ReportLoader } from './ReportLoader';

interface TeamHoursReportProps {
  range: DateRange;
  onSelectMember: (userId: string) => void;
}

export function TeamHoursReport({ range, onSelectMember }: TeamHoursReportProps) {
  const { getMemberName } = useMembers();
  const query = useApiQuery(getTeamHoursEndpoint, { query: range, timeoutMs: REPORT_TIMEOUT_MS });

  return (
    <ReportLoader query={query}>
      {({ total, members }) => {
        const maxMinutes = Math.max(1, ...members.map(({ sessionMinutes }) => sessionMinutes));
        return (
          <>
            <HoursTotalCard label="On duty, whole team" total={total} />
            <Section title="Members" footer="Tap a member to see or correct their sessions.">
              <ListGroup>
                {members.map(({ userId, ...memberTotal }) => (
                  <FigureRow
                    key={userId}
                    leading={<ScheduleAvatar userId={userId} />}
                    title={getMemberName(userId)}
                    value={formatMinutes(memberTotal.sessionMinutes)}
                    detail={formatScheduleTotals(memberTotal)}
                    share={memberTotal.sessionMinutes / maxMinutes}
                    onPress={() => onSelectMember(userId)}
                  />
                ))}
              </ListGroup>
            </Section>
          </>
        );
      }}
    </ReportLoader>
  );
}
