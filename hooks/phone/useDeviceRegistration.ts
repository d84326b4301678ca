import * as Device from 'expo-device';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { registerDeviceEndpoint } from '@/domain/api/device-endpoints';
import { onAppForeground } from '@/lib/app-state';
import { getInstallationId } from '@/lib/installation-id';
import { type AppServices, useServices } from '@/lib/services/app-services';
import { onReconnect } from '@/lib/stores/connectivity-store';

async function registerDevice({ api, push }: AppServices): Promise<void> {
  const pushToken = await push.register();
  const { allowsCriticalAlerts } = await push.getReadiness();
  await api.call(registerDeviceEndpoint, {
    params: { deviceId: await getInstallationId() },
    body: {
      name: Device.deviceName || Device.modelName || 'Phone',
      platform: Platform.OS === 'ios' ? 'ios' : 'android',
      pushToken,
      allowsCriticalAlerts,
    },
  });
}

/** Keeps the server's record of this phone current. */
export function useDeviceRegistration(): void {
  const services = useServices();

  useEffect(() => {
    // A failed registration is repeated on the next reconnect or return to the foreground.
    const register = () => void registerDevice(services).catch(() => undefined);
    register();
    const subscriptions = [services.push.onTokenChange(register), onReconnect(register), onAppForeground(register)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [services]);
}
