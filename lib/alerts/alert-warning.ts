import type { Alert } from '@/domain/alert';

export type AlertWarning = 'maintenance' | 'undeliverable' | 'exhausted';

export const WARNING_LABELS: Record<AlertWarning, string> = {
  maintenance: 'In maintenance',
  undeliverable: 'Nobody reached',
  exhausted: 'Nobody answered',
};

/** Returns the reason why an open alert is not reaching anyone, if there is one. */
export function getAlertWarning(alert: Alert): AlertWarning | null {
  if (alert.status !== 'open') return null;
  if (alert.suppressedUntil) return 'maintenance';
  if (alert.isUndeliverable) return 'undeliverable';
  return alert.isEscalationExhausted ? 'exhausted' : null;
}
