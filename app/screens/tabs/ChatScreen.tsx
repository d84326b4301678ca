import { TabScreen } from '@/components/shell/TabScreen';
import { useSession } from '@/hooks/session/useSession';

export function ChatScreen() {
  return <TabScreen title="Chat" subtitle={useSession().team.name} />;
}
