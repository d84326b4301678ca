import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { getTimeEndpoint } from '@/domain/api/health-endpoints';
import { syncServerClock } from '@/lib/api/sync-server-clock';
import { onAppForeground, onReconnectOrForeground } from '@/lib/app-state';
import { restartNetwork } from '@/lib/firestore/restart-network';
import { useServices } from '@/lib/services/app-services';
import { useConnectivityStore } from '@/lib/stores/connectivity-store';

/** Tracks whether the API is reachable, and keeps Firestore's connection and the server clock current. */
export function useConnection(): void {
  const { api, apiUrl, firestore } = useServices();

  useEffect(() => {
    NetInfo.configure({
      reachabilityUrl: apiUrl + getTimeEndpoint.path,
      reachabilityMethod: 'GET',
      reachabilityTest: async (response) => response.status === getTimeEndpoint.status,
      useNativeReachability: false,
    });
    return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      // Null means that the check has not finished.
      useConnectivityStore.setState({ isOffline: isConnected === false || isInternetReachable === false });
    });
  }, [apiUrl]);

  // iOS reports no change of connectivity that happened in the background.
  useEffect(() => onAppForeground(() => void NetInfo.refresh()), []);

  // The system can close a background app's connections without reporting a loss of connectivity.
  useEffect(() => onReconnectOrForeground(() => void restartNetwork(firestore)), [firestore]);

  useEffect(() => {
    // After a failure the stored offset applies until the next attempt.
    const syncClock = () => void syncServerClock(api).catch(() => undefined);
    syncClock();
    return onReconnectOrForeground(syncClock);
  }, [api]);
}
