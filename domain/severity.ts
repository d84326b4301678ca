import { z } from 'zod';

/** In ascending order. */
export const SEVERITIES = ['info', 'major', 'critical'] as const;
export const severitySchema = z.enum(SEVERITIES);
export type Severity = z.infer<typeof severitySchema>;

export const SEVERITY_LABELS: Record<Severity, string> = { info: 'Info', major: 'Major', critical: 'Critical' };

export function isHigherSeverity(severity: Severity, other: Severity): boolean {
  return SEVERITIES.indexOf(severity) > SEVERITIES.indexOf(other);
}
