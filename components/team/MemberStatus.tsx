import { Text } from '@/components/ui';
import type { Member } from '@/domain/member';
import { describeOffDuty, describeOnDuty, ROLE_DETAILS, type UpcomingSchedule } from '@/lib/team/member-status';

export interface MemberStatusProps {
  member: Member;
  isOnDuty: boolean;
  /** Undefined while the shifts are unknown. */
  schedule: UpcomingSchedule | undefined;
}

const UNREACHABLE_TEXT = 'Notifications are off';

function describeDuty({ member, isOnDuty, schedule }: MemberStatusProps): string {
  if (isOnDuty) return schedule ? describeOnDuty(member, schedule) : '';
  return schedule ? describeOffDuty(member, schedule) : ROLE_DETAILS[member.role].label;
}

/** The same facts for a screen reader. */
export function formatStatusLabel(props: MemberStatusProps): string {
  const duty = `${props.isOnDuty ? 'On duty' : 'Off duty,'} ${describeDuty(props)}`;
  return props.member.isReachable ? duty : `${duty}, ${UNREACHABLE_TEXT}`;
}

/** The warning replaces the next shift, but never hides that a member is on duty. */
export function MemberStatus(props: MemberStatusProps) {
  const { member, isOnDuty } = props;
  return (
    <>
      {(isOnDuty || member.isReachable) && (
        <Text variant="caption" color="textMuted">
          {isOnDuty && (
            <Text variant="captionStrong" color="success">
              On duty{' '}
            </Text>
          )}
          {describeDuty(props)}
        </Text>
      )}
      {!member.isReachable && (
        <Text variant="caption" color="major">
          {UNREACHABLE_TEXT}
        </Text>
      )}
    </>
  );
}
