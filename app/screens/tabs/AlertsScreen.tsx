import { AlertFeed } from '@/components/alerts/list/AlertFeed';
import { DutyHeaderSwitch } from '@/components/duty/DutyHeaderSwitch';
import { TabScreen } from '@/components/shell/TabScreen';
import { useSession } from '@/hooks/session/useSession';

export function AlertsScreen() {
  const { team } = useSession();
  return (
    <TabScreen title="Alerts" subtitle={team.name} actions={<DutyHeaderSwitch />} isScrollable={false}>
      <AlertFeed />
    </TabScreen>
  );
}
