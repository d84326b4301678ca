import { useState } from 'react';
import { useMediaSource } from '@/hooks/useMediaSource';

type PhotoStatus = 'loading' | 'loaded' | 'failed';

/** Tracks the loading of a stored photo. Spread `imageProps` on an expo-image `Image`, unless it has failed. */
export function usePhoto(url: string) {
  const { data: source, isError, isFetching, isFetchedAfterMount, refetch } = useMediaSource(url);
  const [imageStatus, setImageStatus] = useState<PhotoStatus>('loading');
  // A source from an earlier mount or attempt may hold an expired token.
  const isSourceCurrent = imageStatus === 'loaded' || (isFetchedAfterMount && !isFetching);
  const status: PhotoStatus = isError && !isFetching && !source ? 'failed' : imageStatus;

  return {
    status,
    imageProps: {
      source: isSourceCurrent ? source : undefined,
      onLoad: () => setImageStatus('loaded'),
      onError: () => setImageStatus('failed'),
    },
    retry() {
      void refetch();
      setImageStatus('loading');
    },
  };
}
