import { type ReactNode, useState } from 'react';
import { EmptyState, ErrorState, SkeletonList, StackScreen } from '@/components/ui';
import type { Zone } from '@/domain/zone';
import { useTeamZone } from '@/hooks/duty/useTeamZone';
import { useSession } from '@/hooks/session/useSession';
import { getErrorMessage } from '@/lib/api/api-error';

interface ScheduleFormLoaderProps<Subject> {
  title: string;
  isManagerOnly?: boolean;
  /** What the form is about. `data` is undefined while it loads, and null if it does not exist. */
  subject: { data: Subject | null | undefined; error?: Error | null; retry?: () => void };
  children: (subject: Subject, zone: Zone) => ReactNode;
}

/** Shows every state that comes before a schedule form. */
export function ScheduleFormLoader<Subject>({
  title,
  isManagerOnly,
  subject,
  children,
}: ScheduleFormLoaderProps<Subject>) {
  const { isManager } = useSession();
  const teamZone = useTeamZone();
  // The form keeps the version that it opened with, so that a deletion does not remove it while it is in use.
  const [loadedSubject, setLoadedSubject] = useState(subject.data);
  if (!loadedSubject && subject.data) setLoadedSubject(subject.data);
  const isAllowed = isManager || !isManagerOnly;
  if (isAllowed && loadedSubject && teamZone.zone) return children(loadedSubject, teamZone.zone);

  function renderState() {
    const { error, retry = teamZone.retry } = subject.error ? subject : teamZone;
    if (!isAllowed) {
      return (
        <EmptyState
          icon="lock-outline"
          title="Only managers plan the schedule"
          message="To give away a shift of yours, tap it on the Duty tab and ask for cover."
        />
      );
    }
    if (subject.data === null) {
      return (
        <EmptyState
          icon="calendar-remove-outline"
          title="No longer in the schedule"
          message="A manager has changed the schedule. Go back to see it."
        />
      );
    }
    return error ? (
      <ErrorState title="Couldn't load the schedule" message={getErrorMessage(error)} onRetry={retry} />
    ) : (
      <SkeletonList rowCount={3} />
    );
  }

  return (
    <StackScreen title={title} leading="close">
      {renderState()}
    </StackScreen>
  );
}
