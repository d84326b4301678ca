import { DutyCard } from '@/components/duty/tab/DutyCard';
import { HandoverSection } from '@/components/duty/tab/HandoverSection';
import { RosterSection } from '@/components/duty/tab/RosterSection';
import { RotationsLink } from '@/components/duty/tab/RotationsLink';
import { ScheduleSection } from '@/components/duty/tab/ScheduleSection';
import { SwapRequestsSection } from '@/components/duty/tab/SwapRequestsSection';
import { HoursSummaryCard } from '@/components/reports/HoursSummaryCard';
import { TabScreen } from '@/components/shell/TabScreen';
import { ErrorState, SkeletonList } from '@/components/ui';
import { formatZoneName } from '@/domain/zone-format';
import { useScheduleNow } from '@/hooks/duty/useScheduleNow';
import { useTeamZone } from '@/hooks/duty/useTeamZone';
import { useSession } from '@/hooks/session/useSession';
import { getErrorMessage } from '@/lib/api/api-error';

export function DutyScreen() {
  const { team } = useSession();
  const { zone, error, retry } = useTeamZone();
  const now = useScheduleNow();

  return (
    <TabScreen title="Duty" subtitle={formatZoneName(team.timeZone)}>
      <DutyCard zone={zone} now={now} />
      {error && <ErrorState title="Couldn't load the schedule" message={getErrorMessage(error)} onRetry={retry} />}
      {!zone && !error && <SkeletonList rowCount={4} />}
      {zone && (
        <>
          <SwapRequestsSection zone={zone} now={now} />
          <ScheduleSection zone={zone} now={now} />
          <RotationsLink />
          <RosterSection zone={zone} now={now} />
          <HandoverSection zone={zone} now={now} />
        </>
      )}
      <HoursSummaryCard />
    </TabScreen>
  );
}
