import * as Notifications from 'expo-notifications';
import { CHAT_CHANNEL_ID, getAlertChannelId, getSoundFileName, NOTICE_CHANNEL_ID } from '@/domain/push-channels';
import { SEVERITIES, type Severity, SEVERITY_LABELS } from '@/domain/severity';
import { type Sound, SOUNDS } from '@/domain/sound';
import { SOUND_DETAILS } from '@/lib/sounds/sound-details';

const { AndroidAudioContentType, AndroidAudioUsage, AndroidImportance, AndroidNotificationVisibility } = Notifications;

type ChannelOptions = Omit<Notifications.NotificationChannelInput, 'name'>;

const OPTIONS_BY_SEVERITY: Record<Severity, ChannelOptions> = {
  info: { importance: AndroidImportance.DEFAULT },
  major: { importance: AndroidImportance.HIGH, vibrationPattern: [0, 400, 200, 400] },
  critical: {
    importance: AndroidImportance.MAX,
    vibrationPattern: [0, 900, 300, 900, 300, 900],
    lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
    bypassDnd: true,
    // Plays at the alarm volume, which silent mode leaves alone.
    audioAttributes: { usage: AndroidAudioUsage.ALARM, contentType: AndroidAudioContentType.SONIFICATION },
  },
};

function setAlertChannel(severity: Severity, sound: Sound) {
  return Notifications.setNotificationChannelAsync(getAlertChannelId(severity, sound), {
    name: `${SEVERITY_LABELS[severity]} alerts (${SOUND_DETAILS[sound].label})`,
    sound: getSoundFileName(sound),
    enableVibrate: true,
    ...OPTIONS_BY_SEVERITY[severity],
  });
}

/**
 * Sets the channel of every sound, because the member can choose one on another phone. Repeating the call keeps the
 * user's changes, and applies `bypassDnd` once the app has been given Do Not Disturb access.
 */
export async function setAllChannels(): Promise<void> {
  await Promise.all([
    ...SEVERITIES.flatMap((severity) => SOUNDS.map((sound) => setAlertChannel(severity, sound))),
    Notifications.setNotificationChannelAsync(NOTICE_CHANNEL_ID, {
      name: 'Shifts and team notices',
      importance: AndroidImportance.DEFAULT,
    }),
    Notifications.setNotificationChannelAsync(CHAT_CHANNEL_ID, {
      name: 'Chat',
      importance: AndroidImportance.LOW,
      sound: null,
    }),
  ]);
}

/** Android plays no sound below the default importance. `channel` is undefined below Android 8. */
export function isChannelMuted(channel: Notifications.NotificationChannel | undefined): boolean {
  return channel !== undefined && (channel.sound === null || channel.importance < AndroidImportance.DEFAULT);
}
