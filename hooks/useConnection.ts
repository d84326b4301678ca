import NetInfo from '@react-native-community/netinfo';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { useEffect } from 'react';
import { getTimeEndpoint } from '@/domain/api/health-endpoints';
import { syncServerClock } from '@/lib/api/sync-server-clock';
import { onAppForeground } from '@/lib/app-state';
import { useServices } from '@/lib/services/app-services';
import { onReconnect, useConnectivityStore } from '@/lib/stores/connectivity-store';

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

  // Firestore's reconnect backoff reaches 60 s. Cycling its network resets the backoff.
  useEffect(() => onReconnect(() => void disableNetwork(firestore).then(() => enableNetwork(firestore))), [firestore]);

  useEffect(() => {
    // After a failure the stored offset applies until the next attempt.
    const syncClock = () => void syncServerClock(api).catch(() => undefined);
    syncClock();
    const subscriptions = [onReconnect(syncClock), onAppForeground(syncClock)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [api]);
}
