import { useState } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { MemberHoursReport } from '@/components/reports/MemberHoursReport';
import { RangeField } from '@/components/reports/RangeField';
import { ReportLoader } from '@/components/reports/ReportLoader';
import { TeamHoursReport } from '@/components/reports/TeamHoursReport';
import { TodayCard } from '@/components/reports/TodayCard';
import { ManagerOnlyScreen } from '@/components/shell/ManagerOnlyScreen';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { Button, SegmentedControl, StackScreen } from '@/components/ui';
import { useHoursExport } from '@/hooks/reports/useHoursExport';
import { useTeamCalendar } from '@/hooks/reports/useTeamCalendar';
import { useMembers } from '@/hooks/session/useMembers';
import { useSession } from '@/hooks/session/useSession';
import { type RangeChoice, resolveRange } from '@/lib/reports/range-presets';

const VIEW_OPTIONS = [
  { value: 'member', label: 'Me' },
  { value: 'team', label: 'Everyone' },
] as const;

export function HoursScreen({ navigation, route: { params } }: ScreenProps<'Hours'>) {
  const { member, isManager } = useSession();
  const { getMemberName } = useMembers();
  const calendar = useTeamCalendar();
  const hoursExport = useHoursExport();
  const [rangeChoice, setRangeChoice] = useState<RangeChoice>(params?.rangeChoice ?? 'last30Days');
  const [view, setView] = useState<'member' | 'team'>('member');
  const userId = params?.userId ?? member.id;
  const isTeamView = isManager && view === 'team';
  const range = calendar.data && resolveRange(rangeChoice, calendar.data.today);
  const ownTitle = isTeamView ? 'Team hours' : 'My hours';

  if (!isManager && userId !== member.id) {
    return <ManagerOnlyScreen title="Hours" message="Your own hours are on the Duty tab." />;
  }

  return (
    <StackScreen
      title={params ? getMemberName(userId) : ownTitle}
      banner={<OfflineBanner />}
      footer={
        isTeamView &&
        range && (
          <Button
            label="Export CSV"
            icon="export-variant"
            size="large"
            isLoading={hoursExport.isPending}
            onPress={() => hoursExport.mutate(range)}
          />
        )
      }
    >
      {isManager && !params && (
        <SegmentedControl label="Whose hours" options={VIEW_OPTIONS} value={view} onChange={setView} />
      )}
      <ReportLoader query={calendar}>
        {({ zone, today }) => (
          <>
            {!isTeamView && <TodayCard userId={userId} today={today} />}
            <RangeField value={rangeChoice} today={today} onChange={setRangeChoice} />
            {isTeamView ? (
              <TeamHoursReport
                range={resolveRange(rangeChoice, today)}
                onSelectMember={(memberId) => navigation.push('Hours', { userId: memberId, rangeChoice })}
              />
            ) : (
              <MemberHoursReport userId={userId} range={resolveRange(rangeChoice, today)} zone={zone} today={today} />
            )}
          </>
        )}
      </ReportLoader>
    </StackScreen>
  );
}
