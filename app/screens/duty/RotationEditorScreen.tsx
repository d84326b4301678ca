import type { ScreenProps } from '@/app/navigation/routes';
import { ScheduleFormLoader } from '@/components/duty/forms/ScheduleFormLoader';
import { RotationForm } from '@/components/duty/rotations/RotationForm';
import { useRotations } from '@/hooks/duty/useRotations';

const TITLE = 'Edit rotation';

export function RotationEditorScreen({ route }: ScreenProps<'RotationEditor'>) {
  const { data: rotations, error, retry } = useRotations();
  const data = rotations && (rotations.find(({ id }) => id === route.params.rotationId) ?? null);
  return (
    <ScheduleFormLoader title={TITLE} isManagerOnly subject={{ data, error, retry }}>
      {(rotation, zone) => <RotationForm title={TITLE} zone={zone} rotation={rotation} />}
    </ScheduleFormLoader>
  );
}
