import type { ScreenProps } from '@/app/navigation/routes';
import { ScheduleFormLoader } from '@/components/duty/forms/ScheduleFormLoader';
import { ShiftForm } from '@/components/duty/forms/ShiftForm';

const TITLE = 'New shift';

export function NewShiftScreen({ route }: ScreenProps<'NewShift'>) {
  return (
    <ScheduleFormLoader title={TITLE} isManagerOnly subject={{ data: route.params }}>
      {(period, zone) => (
        <ShiftForm title={TITLE} zone={zone} defaultValues={{ ...period, userId: '', tier: 'primary' }} />
      )}
    </ScheduleFormLoader>
  );
}
