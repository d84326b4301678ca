import { ScheduleFormLoader } from '@/components/duty/forms/ScheduleFormLoader';
import { RotationForm } from '@/components/duty/rotations/RotationForm';
import { useSession } from '@/hooks/session/useSession';

const TITLE = 'New rotation';

export function NewRotationScreen() {
  return (
    <ScheduleFormLoader title={TITLE} isManagerOnly subject={{ data: useSession().team }}>
      {(_, zone) => <RotationForm title={TITLE} zone={zone} />}
    </ScheduleFormLoader>
  );
}
