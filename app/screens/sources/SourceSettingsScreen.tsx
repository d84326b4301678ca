import type { ScreenProps } from '@/app/navigation/routes';
import { SourceSettingsForm } from '@/components/sources/SourceSettingsForm';
import { SourceLoader } from '@/components/sources/SourceLoader';

export function SourceSettingsScreen({ route }: ScreenProps<'SourceSettings'>) {
  return (
    <SourceLoader sourceId={route.params.sourceId} title="Name and defaults">
      {(source) => <SourceSettingsForm source={source} />}
    </SourceLoader>
  );
}
