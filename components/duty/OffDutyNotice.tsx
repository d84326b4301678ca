import { Banner, Text } from '@/components/ui';
import { findCurrentShiftPeriod } from '@/domain/duty-roster';
import { formatList } from '@/domain/text';
import { useTeamZone } from '@/hooks/duty/useTeamZone';
import { useOnDuty } from '@/hooks/session/useOnDuty';
import { useSession } from '@/hooks/session/useSession';
import { formatNearbyTime } from '@/lib/duty/schedule-text';
import { getFirstName } from '@/lib/format/words';
import { getServerNow } from '@/lib/stores/clock-store';

const MAX_NAME_COUNT = 3;

/** Says who gets alerts once the member has gone off duty. */
export function OffDutyNotice() {
  const { member } = useSession();
  const { onDutyMembers, shifts } = useOnDuty();
  const { zone } = useTeamZone();
  const now = getServerNow();
  const shiftPeriod = findCurrentShiftPeriod(shifts, member.id, now);
  const otherNames = onDutyMembers
    .filter(({ id }) => id !== member.id)
    .map(({ displayName }) => getFirstName(displayName));

  if (shiftPeriod) {
    const shiftEnd = zone ? formatNearbyTime(zone, shiftPeriod.end, now) : 'it ends';
    return (
      <Banner
        tone="info"
        icon="calendar-clock"
        title="Your shift keeps you on duty"
        message={`You still get alerts until ${shiftEnd}. To hand it over, ask for cover in the schedule.`}
      />
    );
  }
  if (otherNames.length === 0) {
    return (
      <Banner
        tone="major"
        icon="account-alert"
        title="You're the last one on duty"
        message="Until someone goes on duty, every alert goes to the whole team, you included."
      />
    );
  }
  const recipients = otherNames.length > MAX_NAME_COUNT ? `${otherNames.length} teammates` : formatList(otherNames);
  return <Text color="textMuted">Alerts will go to {recipients}.</Text>;
}
