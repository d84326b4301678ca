import type { SourceDetails } from '@/domain/api/source-endpoints';
import type { Source } from '@/domain/source';
import { formatCount } from '@/domain/text';
import { formatMinutes } from '@/lib/format/duration';
import { formatAge } from '@/lib/format/time';

const DAY_MINUTES = 24 * 60;

export function getAddressLabel({ kind }: Source): string {
  return kind === 'email' ? 'Inbound address' : 'Webhook URL';
}

export function describeLastEvent({ lastEventAt }: Source, now: Date): string {
  return lastEventAt ? `Last event ${formatAge(lastEventAt.getTime(), now.getTime())}` : 'No events yet';
}

/** The stored error is never cleared. It is current until a later event has been accepted. */
export function getCurrentError({ lastError, lastEventAt }: SourceDetails): SourceDetails['lastError'] {
  return lastError && (!lastEventAt || lastError.at >= lastEventAt) ? lastError : null;
}

/** "15 min", "25 h" or "8 days". */
export function formatTimeout(minutes: number): string {
  return minutes % DAY_MINUTES === 0 ? formatCount(minutes / DAY_MINUTES, 'day') : formatMinutes(minutes);
}
