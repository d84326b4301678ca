import { z } from 'zod';

export const CHANNELS = ['push', 'sms', 'voice'] as const;
export const channelSchema = z.enum(CHANNELS);
export type Channel = z.infer<typeof channelSchema>;

export const CHANNEL_LABELS: Record<Channel, string> = { push: 'push', sms: 'text', voice: 'call' };
