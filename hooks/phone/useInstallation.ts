import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useUserStorage } from '@/hooks/session/useUserStorage';
import { getInstallationId } from '@/lib/installation-id';
import { LOCAL_QUERY_OPTIONS } from './phone-queries';

const QUERY_KEY = ['installation'];
const WAS_REGISTERED_STORAGE_KEY = 'device-was-registered';

interface Installation {
  id: string;
  /** True once this sign-in has seen its device document. If the document is then missing, it was revoked. */
  wasRegistered: boolean;
}

export function useInstallation() {
  const storage = useUserStorage();
  const queryClient = useQueryClient();
  const { data: installation } = useQuery<Installation>({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: QUERY_KEY,
    queryFn: async () => ({
      id: await getInstallationId(),
      wasRegistered: (await storage.getItem(WAS_REGISTERED_STORAGE_KEY)) === 'true',
    }),
  });

  const setWasRegistered = useCallback(
    (wasRegistered: boolean) => {
      queryClient.setQueryData<Installation>(QUERY_KEY, (previous) => previous && { ...previous, wasRegistered });
      return storage.setItem(WAS_REGISTERED_STORAGE_KEY, String(wasRegistered));
    },
    [queryClient, storage],
  );

  return { installation, setWasRegistered };
}
