import type { ScreenProps } from '@/app/navigation/routes';
import { SourceDetail } from '@/components/sources/SourceDetail';
import { SourceLoader } from '@/components/sources/SourceLoader';

export function SourceDetailScreen({ route }: ScreenProps<'SourceDetail'>) {
  return (
    <SourceLoader sourceId={route.params.sourceId} title="Source">
      {(source) => <SourceDetail source={source} />}
    </SourceLoader>
  );
}
