import type { ScreenProps } from '@/app/navigation/routes';
import { CoverRequestForm } from '@/components/duty/forms/CoverRequestForm';
import { ScheduleFormLoader } from '@/components/duty/forms/ScheduleFormLoader';
import { useShift } from '@/hooks/duty/useShift';

const TITLE = 'Ask for cover';

export function CoverRequestScreen({ route }: ScreenProps<'CoverRequest'>) {
  return (
    <ScheduleFormLoader title={TITLE} subject={useShift(route.params.shiftId)}>
      {(shift, zone) => <CoverRequestForm title={TITLE} shift={shift} zone={zone} />}
    </ScheduleFormLoader>
  );
}
