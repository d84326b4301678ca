import type { IconName } from '@/components/ui';
import type { ReadinessCheck } from '@/lib/readiness/readiness-checks';
import type { Tone } from '@/lib/theme/tones';

export const READINESS_APPEARANCE: Record<ReadinessCheck['status'], { tone: Tone; icon: IconName }> = {
  checking: { tone: 'neutral', icon: 'progress-clock' },
  ready: { tone: 'success', icon: 'check-circle' },
  limited: { tone: 'major', icon: 'alert' },
  blocked: { tone: 'critical', icon: 'close-circle' },
};
