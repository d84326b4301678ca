import type { ScreenProps } from '@/app/navigation/routes';
import { MappingEditor } from '@/components/sources/mapping/MappingEditor';
import { SourceLoader } from '@/components/sources/SourceLoader';

export function SourceMappingScreen({ route }: ScreenProps<'SourceMapping'>) {
  return (
    <SourceLoader sourceId={route.params.sourceId} title="Field mapping">
      {(source) => <MappingEditor source={source} />}
    </SourceLoader>
  );
}
