import type { Audience } from '@/domain/alert';
import type { AlertTemplate } from '@/domain/alert-presets';
import { SEVERITY_LABELS } from '@/domain/severity';

const AUDIENCE_LABELS: Record<Audience, string> = { on_duty: 'On-duty only', team: 'Whole team' };

export const AUDIENCE_OPTIONS = (['on_duty', 'team'] as const).map((value) => ({
  value,
  label: AUDIENCE_LABELS[value],
}));

export function describeTemplate({ severity, category, audience }: AlertTemplate): string {
  return [SEVERITY_LABELS[severity], category, AUDIENCE_LABELS[audience]].join(' · ');
}
