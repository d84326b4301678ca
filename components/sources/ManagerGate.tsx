import type { ReactNode } from 'react';
import { ManagerOnlyScreen } from '@/components/shell/ManagerOnlyScreen';
import { useSession } from '@/hooks/session/useSession';

/** Renders the screen in `children` only for a manager. */
export function ManagerGate({ title, children }: { title: string; children: ReactNode }) {
  if (useSession().isManager) return children;
  return <ManagerOnlyScreen title={title} message="Ask a manager to add or change a connection." />;
}
