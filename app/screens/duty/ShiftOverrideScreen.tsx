import type { ScreenProps } from '@/app/navigation/routes';
import { OverrideForm } from '@/components/duty/forms/OverrideForm';
import { ScheduleFormLoader } from '@/components/duty/forms/ScheduleFormLoader';
import { useShift } from '@/hooks/duty/useShift';

const TITLE = 'Give to someone else';

export function ShiftOverrideScreen({ route }: ScreenProps<'ShiftOverride'>) {
  return (
    <ScheduleFormLoader title={TITLE} isManagerOnly subject={useShift(route.params.shiftId)}>
      {(shift, zone) => <OverrideForm title={TITLE} shift={shift} zone={zone} />}
    </ScheduleFormLoader>
  );
}
