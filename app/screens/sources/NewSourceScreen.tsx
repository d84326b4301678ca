import type { ScreenProps } from '@/app/navigation/routes';
import { ManagerGate } from '@/components/sources/ManagerGate';
import { NewSourceForm } from '@/components/sources/NewSourceForm';

export function NewSourceScreen({ navigation }: ScreenProps<'NewSource'>) {
  return (
    <ManagerGate title="New source">
      <NewSourceForm onCreated={(sourceId) => navigation.replace('SourceDetail', { sourceId })} />
    </ManagerGate>
  );
}
