import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { useEffect } from 'react';
import { onAppForeground } from '@/lib/app-state';
import { type DeviceLocation, locateDevice, MAX_POSITION_AGE_MS } from '@/lib/compose/device-location';

export type LocationStatus = DeviceLocation['status'] | 'locating';

const locationQuery = queryOptions({
  queryKey: ['device-location'],
  queryFn: locateDevice,
  staleTime: ({ state }) => (state.data?.position ? MAX_POSITION_AGE_MS : 0),
  gcTime: 0,
});

/** Starts locating at mount, so that a position is usually ready at send time. The functions outlive the caller. */
export function useDeviceLocation() {
  const queryClient = useQueryClient();
  const { data, isFetching } = useQuery(locationQuery);
  const status: LocationStatus = data && !isFetching ? data.status : 'locating';
  const getLocation = () => queryClient.fetchQuery(locationQuery);

  // The member may return from the system's settings with another permission.
  useEffect(() => onAppForeground(() => void queryClient.fetchQuery(locationQuery)), [queryClient]);

  return {
    status,
    getLocation,
    requestLocation: () => requestForegroundPermissionsAsync().then(getLocation, getLocation),
  };
}
