import { skipToken, useQuery } from '@tanstack/react-query';
import { useServices } from '@/lib/services/app-services';

/** Resolves a stored media URL to a source with its credentials. Each mount renews them. */
export function useMediaSource(url: string | null) {
  const { mediaStore } = useServices();
  return useQuery({ queryKey: ['media-source', url], queryFn: url === null ? skipToken : () => mediaStore.get(url) });
}
