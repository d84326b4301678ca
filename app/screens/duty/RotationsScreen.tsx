import type { ScreenProps } from '@/app/navigation/routes';
import { RotationCard } from '@/components/duty/rotations/RotationCard';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { Button, EmptyState, ErrorState, SkeletonList, StackScreen } from '@/components/ui';
import { useRotations } from '@/hooks/duty/useRotations';
import { useSession } from '@/hooks/session/useSession';

export function RotationsScreen({ navigation }: ScreenProps<'Rotations'>) {
  const { isManager } = useSession();
  const { data: rotations, error, retry } = useRotations();

  return (
    <StackScreen
      title="Rotations"
      footer={
        isManager && (
          <Button label="Add rotation" icon="plus" size="large" onPress={() => navigation.navigate('NewRotation')} />
        )
      }
    >
      <OfflineBanner />
      {!rotations &&
        (error ? (
          <ErrorState title="Couldn't load the rotations" message={error.message} onRetry={retry} />
        ) : (
          <SkeletonList rowCount={3} />
        ))}
      {rotations?.length === 0 && (
        <EmptyState
          icon="calendar-sync"
          title="No rotations"
          message={
            isManager
              ? 'Choose who takes turns and when. One form plans a year of weeks, nights, weekends or three shifts.'
              : 'Your managers can plan repeating shifts here.'
          }
        />
      )}
      {rotations?.map((rotation) => (
        <RotationCard
          key={rotation.id}
          rotation={rotation}
          onPress={isManager ? () => navigation.navigate('RotationEditor', { rotationId: rotation.id }) : undefined}
        />
      ))}
    </StackScreen>
  );
}
