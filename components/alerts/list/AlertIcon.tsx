import { IconTile } from '@/components/ui';
import type { Alert } from '@/domain/alert';
import { useSession } from '@/hooks/session/useSession';
import { SEVERITY_ICONS } from '../severity-options';

/** The icon of the alert's category, or of its severity if the team has no such category. */
export function AlertIcon({ alert, isPulsing }: { alert: Alert; isPulsing: boolean }) {
  const category = useSession().team.categories.find(({ name }) => name.toLowerCase() === alert.category.toLowerCase());
  return (
    <IconTile icon={category?.icon ?? SEVERITY_ICONS[alert.severity]} tone={alert.severity} isPulsing={isPulsing} />
  );
}
