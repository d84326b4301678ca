import type { ScreenProps } from '@/app/navigation/routes';
import { ScheduleFormLoader } from '@/components/duty/forms/ScheduleFormLoader';
import { ShiftForm } from '@/components/duty/forms/ShiftForm';
import { useShift } from '@/hooks/duty/useShift';
import { toIsoPeriod } from '@/lib/duty/iso-period';

const TITLE = 'Edit shift';

export function ShiftEditorScreen({ route }: ScreenProps<'ShiftEditor'>) {
  return (
    <ScheduleFormLoader title={TITLE} isManagerOnly subject={useShift(route.params.shiftId)}>
      {(shift, zone) => (
        <ShiftForm
          title={TITLE}
          zone={zone}
          shift={shift}
          defaultValues={{ ...toIsoPeriod(shift), userId: shift.userId, tier: shift.tier }}
        />
      )}
    </ScheduleFormLoader>
  );
}
