import type { IconName } from '@/components/ui';
import { SEVERITIES, type Severity, SEVERITY_LABELS } from '@/domain/severity';

export const SEVERITY_ICONS: Record<Severity, IconName> = {
  info: 'information',
  major: 'alert',
  critical: 'alert-octagon',
};

/** The choices of a tile picker or a chip group. */
export const SEVERITY_OPTIONS = SEVERITIES.map((severity) => ({
  value: severity,
  label: SEVERITY_LABELS[severity],
  icon: SEVERITY_ICONS[severity],
  tone: severity,
}));
