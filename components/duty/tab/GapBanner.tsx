import { useNavigation } from '@react-navigation/native';
import { Banner } from '@/components/ui';
import { formatCount } from '@/domain/text';
import { getDaysPeriod, type Zone } from '@/domain/zone';
import { formatZonePeriod } from '@/domain/zone-format';
import type { ScheduleWeek } from '@/hooks/duty/useScheduleWeek';
import { useSession } from '@/hooks/session/useSession';
import { toIsoPeriod } from '@/lib/duty/iso-period';

/** Shows the first gap from the selected day on, or else the first of the week. */
export function GapBanner({ zone, week }: { zone: Zone; week: ScheduleWeek }) {
  const navigation = useNavigation();
  const { isManager } = useSession();
  const { gaps, selectedDate } = week;
  const dayStart = getDaysPeriod(zone, selectedDate, 1).start;
  const gap = gaps.find(({ end }) => end > dayStart) ?? gaps[0];
  if (!gap) return null;

  const fillGap = () => navigation.navigate('NewShift', toIsoPeriod(gap));
  return (
    <Banner
      tone="major"
      icon="calendar-alert"
      title={`Nobody covers ${formatZonePeriod(zone, gap, 'EEE')}`}
      message={gaps.length > 1 ? `${formatCount(gaps.length - 1, 'other gap')} this week` : undefined}
      action={isManager ? { label: 'Fill', onPress: fillGap } : undefined}
    />
  );
}
