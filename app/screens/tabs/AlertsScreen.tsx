import { TabScreen } from '@/components/shell/TabScreen';
import { useSession } from '@/hooks/session/useSession';

export function AlertsScreen() {
  return <TabScreen title="Alerts" subtitle={useSession().team.name} />;
}
