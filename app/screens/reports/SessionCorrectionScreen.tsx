import type { ScreenProps } from '@/app/navigation/routes';
import { ScheduleFormLoader } from '@/components/duty/forms/ScheduleFormLoader';
import { CorrectionForm } from '@/components/reports/CorrectionForm';
import { ManagerOnlyScreen } from '@/components/shell/ManagerOnlyScreen';
import { getDutySessionsCollection } from '@/domain/duty-session';
import { useSession } from '@/hooks/session/useSession';
import { useLiveDocument } from '@/lib/firestore/useLiveDocument';

const TITLE = 'Correct session';

export function SessionCorrectionScreen({ route }: ScreenProps<'SessionCorrection'>) {
  const { team, isManager } = useSession();
  const dutySession = useLiveDocument(getDutySessionsCollection(team.id), route.params.sessionId);

  if (!isManager) return <ManagerOnlyScreen title={TITLE} message="Ask a manager to correct this session." />;
  return (
    <ScheduleFormLoader title={TITLE} subject={dutySession}>
      {(session, zone) => <CorrectionForm title={TITLE} session={session} zone={zone} />}
    </ScheduleFormLoader>
  );
}
