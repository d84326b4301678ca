import type { Channel } from '@/domain/channel';
import type { IconName } from '@/components/ui';

export const CHANNEL_ROWS: Record<Channel, { title: string; icon: IconName }> = {
  push: { title: 'Push notifications', icon: 'bell-ring-outline' },
  sms: { title: 'Text messages', icon: 'message-text-outline' },
  voice: { title: 'Voice calls', icon: 'phone-outline' },
};
