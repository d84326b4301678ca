import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import type { SystemSetting } from '@/lib/services/push-service';

const ACTION_BY_SETTING: Record<SystemSetting, ActivityAction> = {
  notifications: ActivityAction.APP_NOTIFICATION_SETTINGS,
  criticalAlerts: ActivityAction.NOTIFICATION_POLICY_ACCESS_SETTINGS,
  volume: ActivityAction.SOUND_SETTINGS,
  battery: ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS,
};

/** Resolves when the user returns to the app. */
export async function openAndroidSettings(setting: SystemSetting): Promise<void> {
  await startActivityAsync(ACTION_BY_SETTING[setting], {
    extra: { 'android.provider.extra.APP_PACKAGE': Constants.expoConfig?.android?.package },
  });
}
