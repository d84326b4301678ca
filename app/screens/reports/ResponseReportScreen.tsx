import { useState } from 'react';
import { RangeField } from '@/components/reports/RangeField';
import { ReportLoader } from '@/components/reports/ReportLoader';
import { ResponseFigures } from '@/components/reports/ResponseFigures';
import { ManagerOnlyScreen } from '@/components/shell/ManagerOnlyScreen';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { StackScreen } from '@/components/ui';
import { useTeamCalendar } from '@/hooks/reports/useTeamCalendar';
import { useSession } from '@/hooks/session/useSession';
import { type RangeChoice, resolveRange } from '@/lib/reports/range-presets';

const TITLE = 'Response times';

export function ResponseReportScreen() {
  const { isManager } = useSession();
  const calendar = useTeamCalendar();
  const [rangeChoice, setRangeChoice] = useState<RangeChoice>('last30Days');

  if (!isManager) return <ManagerOnlyScreen title={TITLE} message="Ask a manager for the team's response times." />;
  return (
    <StackScreen title={TITLE} banner={<OfflineBanner />}>
      <ReportLoader query={calendar}>
        {({ today }) => (
          <>
            <RangeField value={rangeChoice} today={today} onChange={setRangeChoice} />
            <ResponseFigures range={resolveRange(rangeChoice, today)} today={today} />
          </>
        )}
      </ReportLoader>
    </StackScreen>
  );
}
