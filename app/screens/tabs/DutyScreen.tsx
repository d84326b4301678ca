import { TabScreen } from '@/components/shell/TabScreen';
import { useSession } from '@/hooks/session/useSession';

export function DutyScreen() {
  return <TabScreen title="Duty" subtitle={useSession().team.name} />;
}
