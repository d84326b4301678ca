import type { Period } from '@/domain/period';

/** A period as forms, route params and the API hold it. */
export interface IsoPeriod {
  start: string;
  end: string;
}

export function toIsoPeriod({ start, end }: Period): IsoPeriod {
  return { start: start.toISOString(), end: end.toISOString() };
}
