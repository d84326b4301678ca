import type { ScreenProps } from '@/app/navigation/routes';
import { SetupGuides } from '@/components/sources/SetupGuides';
import { SourceLoader } from '@/components/sources/SourceLoader';

export function SourceSetupScreen({ route }: ScreenProps<'SourceSetup'>) {
  return (
    <SourceLoader sourceId={route.params.sourceId} title="Set-up steps">
      {(source) => <SetupGuides source={source} />}
    </SourceLoader>
  );
}
