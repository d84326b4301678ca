import { TabScreen } from '@/components/shell/TabScreen';
import { useSession } from '@/hooks/session/useSession';

export function TeamScreen() {
  return <TabScreen title="Team" subtitle={useSession().team.name} />;
}
