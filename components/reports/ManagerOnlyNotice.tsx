import { EmptyState } from '@/components/ui';

export function ManagerOnlyNotice() {
  return (
    <EmptyState
      icon="lock-outline"
      title="Only managers see this report"
      message="Your own hours are on the Duty tab."
    />
  );
}
