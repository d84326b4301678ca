import type { TimeZoneOption } from '@/domain/api/team-endpoints';
import { matchesSearch } from '@/lib/search-text';

/** "New York, America" for America/New_York. */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ').split('/').reverse().join(', ');
}

/** Matches city, region, zone name and offset. `suggestedZones` come first. */
export function searchTimeZones(options: TimeZoneOption[], search: string, suggestedZones: string[]): TimeZoneOption[] {
  const isSuggested = ({ timeZone }: TimeZoneOption) => suggestedZones.includes(timeZone);
  const matches = options.filter(({ timeZone, label, offset }) =>
    matchesSearch([timeZone, formatTimeZone(timeZone), label, offset], search),
  );
  return [...matches.filter(isSuggested), ...matches.filter((option) => !isSuggested(option))];
}
