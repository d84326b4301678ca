import { z } from 'zod';
import { severitySchema } from './severity';
import { soundSchema } from './sound';

/** What a phone receives, whatever the platform's wire format. */
export const pushNotificationSchema = z.object({
  /** `alert` and `summary` ring. `notice` uses the default sound, and `chat` is silent. */
  kind: z.enum(['alert', 'summary', 'notice', 'chat']),
  title: z.string(),
  body: z.string(),
  /** Null for `notice` and `chat`. */
  severity: severitySchema.nullable(),
  sound: soundSchema.nullable(),
  alertId: z.string().nullable(),
  /** The in-app path that a tap opens: see `links`. */
  link: z.string(),
});
export type PushNotification = z.infer<typeof pushNotificationSchema>;

/** In-app paths, relative to the `rousewell://` scheme. */
export const links = {
  alerts: 'alerts',
  alert: (alertId: string) => `alerts/${alertId}`,
  duty: 'duty',
  chatChannel: (channelId: string) => `chat/${channelId}`,
  team: 'team',
};
