import type { TimeZoneOption } from '@/domain/api/team-endpoints';

/** ICU lists renamed zones under their first names, which people no longer search for. */
const CURRENT_NAMES: Record<string, string> = {
  'Africa/Asmera': 'Africa/Asmara',
  'America/Godthab': 'America/Nuuk',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Atlantic/Faeroe': 'Atlantic/Faroe',
  'Europe/Kiev': 'Europe/Kyiv',
};

const UTC_OPTION: TimeZoneOption = { timeZone: 'UTC', label: 'Coordinated Universal Time', offset: 'UTC' };

function formatZonePart(timeZone: string, timeZoneName: 'longGeneric' | 'longOffset', now: Date): string {
  const parts = new Intl.DateTimeFormat('en', { timeZone, timeZoneName }).formatToParts(now);
  return parts.find(({ type }) => type === 'timeZoneName')?.value ?? timeZone;
}

/** The app asks the server, because Hermes has no `Intl.supportedValuesOf`. */
export function listTimeZoneOptions(now: Date): TimeZoneOption[] {
  const options = Intl.supportedValuesOf('timeZone')
    .filter((name) => name !== UTC_OPTION.timeZone)
    .map((name) => ({
      timeZone: CURRENT_NAMES[name] ?? name,
      label: formatZonePart(name, 'longGeneric', now),
      offset: formatZonePart(name, 'longOffset', now).replace('GMT', 'UTC'),
    }));
  return [UTC_OPTION, ...options];
}
