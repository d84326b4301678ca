import { teamsCollection } from '@/domain/collections';
import { type DateRange, getRangePeriod } from '@/domain/date-range';
import type { Period } from '@/domain/period';
import type { Zone } from '@/domain/zone';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { ApiError } from '../../http/api-error';
import { getZone } from '../duty/time-zone';

/** What one report covers. It reads from the database, since a transaction would retain every document. */
export interface ReportScope {
  db: Database;
  teamId: string;
  range: DateRange;
  /** The instants of `range` in `zone`. */
  period: Period;
  zone: Zone;
  now: Date;
}

export async function createReportScope(
  { db, clock }: ServerContext,
  teamId: string,
  range: DateRange,
): Promise<ReportScope> {
  const { timeZone } = await db.getRequired(teamsCollection, teamId);
  // The offset table is centred on the range, so that an old range gets the offsets of its own time.
  const zone = getZone(timeZone, new Date(range.from));
  return { db, teamId, range, period: getRangePeriod(zone, range), zone, now: clock.now() };
}

export function createRangeTooLargeError(maxCount: number, pluralNoun: string): ApiError {
  const limit = `${maxCount.toLocaleString('en')} ${pluralNoun}`;
  return new ApiError(422, 'range_too_large', `These days have more than ${limit}. Choose fewer days.`);
}
