import { useQuery } from '@tanstack/react-query';
import { getZoneEndpoint } from '@/domain/api/duty-endpoints';
import { DAY_MS } from '@/domain/primitives';
import { zoneSchema } from '@/domain/zone';
import { useSession } from '@/hooks/session/useSession';
import { useUserStorage } from '@/hooks/session/useUserStorage';
import { useServices } from '@/lib/services/app-services';

/** The UTC offsets of the team's time zone. The last response is stored, so that the schedule also shows offline. */
export function useTeamZone() {
  const { api } = useServices();
  const { timeZone } = useSession().team;
  const storage = useUserStorage();
  const storageKey = `zone:${timeZone}`;

  const storedZone = useQuery({
    queryKey: [storageKey],
    queryFn: async () => zoneSchema.nullable().parse(JSON.parse((await storage.getItem(storageKey)) ?? 'null')),
    staleTime: Infinity,
  });
  const currentZone = useQuery({
    queryKey: [getZoneEndpoint.path, timeZone],
    queryFn: async () => {
      const zone = await api.call(getZoneEndpoint, {});
      await storage.setItem(storageKey, JSON.stringify(zone));
      return zone;
    },
    staleTime: DAY_MS,
  });

  const zone = currentZone.data ?? storedZone.data ?? undefined;
  return { zone, error: zone ? null : currentZone.error, retry: () => void currentZone.refetch() };
}
