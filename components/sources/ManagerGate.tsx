import type { ReactNode } from 'react';
import { EmptyState, StackScreen } from '@/components/ui';
import { useSession } from '@/hooks/session/useSession';

/** Renders the screen in `children` for a manager, and an explanation for anyone else. */
export function ManagerGate({ title, children }: { title: string; children: ReactNode }) {
  if (useSession().isManager) return children;
  return (
    <StackScreen title={title}>
      <EmptyState
        icon="lock-outline"
        title="Only managers connect tools"
        message="Ask a manager of your team to add or change a connection."
      />
    </StackScreen>
  );
}
