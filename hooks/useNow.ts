import { useEffect, useState } from 'react';
import { onAppForeground } from '@/lib/app-state';
import { getServerNow, useClockStore } from '@/lib/stores/clock-store';

/** Returns the server's time, and re-renders the caller every `intervalMs`. A null interval stops the ticks. */
export function useNow(intervalMs: number | null): Date {
  const [now, setNow] = useState(getServerNow);

  useEffect(() => {
    const updateNow = () => setNow(getServerNow());
    const interval = intervalMs === null ? undefined : setInterval(updateNow, intervalMs);
    const unsubscribeFromClock = useClockStore.subscribe(updateNow);
    const unsubscribeFromAppState = onAppForeground(updateNow);
    return () => {
      clearInterval(interval);
      unsubscribeFromClock();
      unsubscribeFromAppState();
    };
  }, [intervalMs]);

  return now;
}
