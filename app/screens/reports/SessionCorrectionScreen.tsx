import type { ScreenProps } from '@/app/navigation/routes';
import { ScheduleFormLoader } from '@/components/duty/forms/ScheduleFormLoader';
import { CorrectionForm } from '@/components/reports/CorrectionForm';
import { getDutySessionsCollection } from '@/domain/duty-session';
import { useSession } from '@/hooks/session/useSession';
import { useLiveDocument } from '@/lib/firestore/useLiveDocument';

const TITLE = 'Correct session';

export function SessionCorrectionScreen({ route }: ScreenProps<'SessionCorrection'>) {
  const { team } = useSession();
  const dutySession = useLiveDocument(getDutySessionsCollection(team.id), route.params.sessionId);
  return (
    <ScheduleFormLoader title={TITLE} isManagerOnly subject={dutySession}>
      {(session, zone) => <CorrectionForm title={TITLE} session={session} zone={zone} />}
    </ScheduleFormLoader>
  );
}
