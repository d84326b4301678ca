import type { IconName } from '@/components/ui';
import type { SourceKind } from '@/domain/source';

export const SOURCE_KINDS: Record<SourceKind, { label: string; description: string; icon: IconName }> = {
  webhook: { label: 'Webhook', description: 'Monitoring, SCADA and scripts', icon: 'webhook' },
  email: { label: 'Email', description: 'Anything that sends email', icon: 'email-outline' },
  voice_assistant: { label: 'Voice assistant', description: 'Siri, Alexa and Home Assistant', icon: 'microphone' },
};
