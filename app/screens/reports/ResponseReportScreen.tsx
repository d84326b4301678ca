import { useState } from 'react';
import { ManagerOnlyNotice } from '@/components/reports/ManagerOnlyNotice';
import { RangeField } from '@/components/reports/RangeField';
import { ReportLoader } from '@/components/reports/ReportLoader';
import { ResponseFigures } from '@/components/reports/ResponseFigures';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { StackScreen } from '@/components/ui';
import { useTeamCalendar } from '@/hooks/reports/useTeamCalendar';
import { useSession } from '@/hooks/session/useSession';
import { type RangeChoice, resolveRange } from '@/lib/reports/range-presets';

export function ResponseReportScreen() {
  const { isManager } = useSession();
  const calendar = useTeamCalendar();
  const [rangeChoice, setRangeChoice] = useState<RangeChoice>('last30Days');

  return (
    <StackScreen title="Response times" banner={<OfflineBanner />}>
      {isManager ? (
        <ReportLoader query={calendar}>
          {({ today }) => (
            <>
              <RangeField value={rangeChoice} today={today} onChange={setRangeChoice} />
              <ResponseFigures range={resolveRange(rangeChoice, today)} today={today} />
            </>
          )}
        </ReportLoader>
      ) : (
        <ManagerOnlyNotice />
      )}
    </StackScreen>
  );
}
