import { AlertFeed } from '@/components/alerts/list/AlertFeed';
import { TabScreen } from '@/components/shell/TabScreen';
import { useSession } from '@/hooks/session/useSession';

export function AlertsScreen() {
  const { team } = useSession();
  return (
    <TabScreen title="Alerts" subtitle={team.name} isScrollable={false}>
      <AlertFeed />
    </TabScreen>
  );
}
