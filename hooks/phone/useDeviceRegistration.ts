import { useMutation } from '@tanstack/react-query';
import * as ExpoDevice from 'expo-device';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { registerDeviceEndpoint } from '@/domain/api/device-endpoints';
import type { Device } from '@/domain/device';
import { MINUTE_MS } from '@/domain/primitives';
import { onReconnectOrForeground } from '@/lib/app-state';
import { useServices } from '@/lib/services/app-services';
import { usePushToken, useRefreshPushState } from './phone-queries';
import { useInstallation } from './useInstallation';
import { REGISTRATION_MUTATION_KEY, useThisPhone } from './useThisPhone';

type Registration = Pick<Device, 'id' | 'pushToken' | 'allowsCriticalAlerts'> & { isUpdate: boolean };

function usePushStateRefresh(hasFailed: boolean): void {
  const { push } = useServices();
  const refresh = useRefreshPushState();

  useEffect(() => {
    const subscriptions = [push.onTokenChange(refresh), onReconnectOrForeground(refresh)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [push, refresh]);

  useEffect(() => {
    if (!hasFailed) return;
    const timer = setInterval(refresh, MINUTE_MS);
    return () => clearInterval(timer);
  }, [hasFailed, refresh]);
}

/** Sends this phone's token and permissions whenever they differ from the server's record, unless it was revoked. */
export function useDeviceRegistration(): void {
  const { api } = useServices();
  const { installation, device, readiness, pushToken, registration, isConfirmed } = useThisPhone();
  const { setWasRegistered } = useInstallation();
  const { dataUpdatedAt: tokenReadAtMs } = usePushToken();
  usePushStateRefresh(registration === 'failed');

  const { mutate: register } = useMutation({
    mutationKey: REGISTRATION_MUTATION_KEY,
    // Requests of one scope run in order, so an earlier token cannot overwrite a later one.
    scope: { id: 'register-device' },
    mutationFn: ({ id, ...fields }: Registration) =>
      api.call(registerDeviceEndpoint, {
        params: { deviceId: id },
        body: {
          ...fields,
          name: ExpoDevice.deviceName?.trim() || ExpoDevice.modelName || 'Phone',
          platform: Platform.OS === 'ios' ? 'ios' : 'android',
        },
      }),
  });

  const id = installation?.id;
  const isUpdate = device !== undefined;
  const allowsCriticalAlerts = Platform.OS === 'ios' && readiness?.criticalAlerts === 'allowed';
  const isCurrent = device?.pushToken === pushToken && device?.allowsCriticalAlerts === allowsCriticalAlerts;
  const needsRegistration = isConfirmed && registration !== 'revoked' && !isCurrent;

  // `tokenReadAtMs` changes with every refresh, which repeats a failed request.
  useEffect(() => {
    if (needsRegistration && id && pushToken !== undefined) register({ id, pushToken, allowsCriticalAlerts, isUpdate });
  }, [register, needsRegistration, id, pushToken, allowsCriticalAlerts, isUpdate, tokenReadAtMs]);

  const isFirstConfirmation = device !== undefined && installation?.wasRegistered === false;
  useEffect(() => {
    if (isFirstConfirmation) void setWasRegistered(true);
  }, [isFirstConfirmation, setWasRegistered]);
}
