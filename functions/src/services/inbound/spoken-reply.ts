import type { InboundEvent } from '@/domain/inbound-event';
import { getMaintenanceEnd, type Source } from '@/domain/source';
import { formatCount, truncateText } from '@/domain/text';

const MAX_SPOKEN_TITLE_LENGTH = 100;
const RESULT_BY_ACTION = { acknowledge: 'acknowledged', resolve: 'closed', annotate: 'annotated' };

/** Says what became of a request's events, in a sentence that a voice assistant can speak. */
export function formatSpokenReply(
  source: Source,
  { events, alertIds }: { events: readonly InboundEvent[]; alertIds: readonly string[] },
  now: Date,
): string {
  const [event] = events;
  if (!event || alertIds.length === 0) return 'No open alert matches.';
  if (events.length > 1) return `${formatCount(alertIds.length, 'alert')} raised or updated.`;
  if (event.action !== 'trigger') return `Alert ${RESULT_BY_ACTION[event.action]}.`;

  const title = truncateText(event.title, MAX_SPOKEN_TITLE_LENGTH).replace(/[.!?]$/, '');
  const maintenanceNote = getMaintenanceEnd(source, now) ? ' Nobody is notified until maintenance ends.' : '';
  return `Alert raised: ${title}.${maintenanceNote}`;
}
