import { SECOND_MS } from '@/domain/primitives';
import type { Listen } from './live-request';

export const CACHE_MISS_DELAY_MS = 2 * SECOND_MS;

/**
 * Firestore also reports an empty snapshot from its cache while it reconnects, which is when a tapped notification opens
 * its alert. The returned `Listen` reports such a snapshot only if no other result follows within `CACHE_MISS_DELAY_MS`.
 */
export function delayCacheMisses(listen: Listen): Listen {
  return (request, onNext, onError) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stopListening = listen(
      request,
      (snapshot) => {
        clearTimeout(timer);
        const isCacheMiss = snapshot.isFromCache && snapshot.documents.length === 0;
        if (isCacheMiss) timer = setTimeout(() => onNext(snapshot), CACHE_MISS_DELAY_MS);
        else onNext(snapshot);
      },
      (error) => {
        clearTimeout(timer);
        onError(error);
      },
    );
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  };
}
