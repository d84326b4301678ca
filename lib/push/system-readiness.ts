import * as Notifications from 'expo-notifications';
import type { Member } from '@/domain/member';
import { getAlertChannelId } from '@/domain/push-channels';
import { SEVERITIES, type Severity } from '@/domain/severity';
import type { PushReadiness } from '@/lib/services/push-service';
import { isChannelMuted, setAllChannels } from './android-channels';

export function toPermission(permissions: Notifications.NotificationPermissionsStatus): PushReadiness['permission'] {
  const { status, granted, canAskAgain } = permissions;
  if (status === 'granted') return 'granted';
  // Android reports `denied` before the first prompt, and `granted: true` when only the app's main switch is off.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

export async function getIosReadiness(): Promise<PushReadiness> {
  const permissions = await Notifications.getPermissionsAsync();
  const { allowsSound, allowsCriticalAlerts = null } = permissions.ios ?? {};
  const entitledStatus = allowsCriticalAlerts ? 'allowed' : 'denied';
  return {
    permission: toPermission(permissions),
    mutedSeverities: SEVERITIES.filter(
      (severity) => !allowsSound && !(severity === 'critical' && allowsCriticalAlerts),
    ),
    criticalAlerts: allowsCriticalAlerts === null ? 'unavailable' : entitledStatus,
  };
}

export async function getAndroidReadiness(soundBySeverity: Member['soundBySeverity']): Promise<PushReadiness> {
  await setAllChannels();
  const [permissions, channels] = await Promise.all([
    Notifications.getPermissionsAsync(),
    Notifications.getNotificationChannelsAsync(),
  ]);
  const findChannel = (severity: Severity) =>
    channels.find(({ id }) => id === getAlertChannelId(severity, soundBySeverity[severity]));
  return {
    permission: toPermission(permissions),
    mutedSeverities: SEVERITIES.filter((severity) => isChannelMuted(findChannel(severity))),
    criticalAlerts: findChannel('critical')?.bypassDnd ? 'allowed' : 'denied',
  };
}
