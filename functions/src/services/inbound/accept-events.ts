import type { Origin } from '@/domain/alert';
import type { InboundEvent } from '@/domain/inbound-event';
import { REFUSAL_MESSAGES, type RefusalCode } from '@/domain/inbound-limits';
import type { Source } from '@/domain/source';
import type { ServerContext } from '../../context';
import { ApiError } from '../../http/api-error';
import { finalizeEvents } from '../../inbound/parse-webhook';
import { ingestEvents } from '../alerts/ingest-events';
import { recordSourceError, recordSourceEvent } from '../sources/source-activity';

const REFUSAL_DEDUP_KEY = 'rousewell:refused';

export interface ReceivedEvents {
  source: Source;
  events: readonly InboundEvent[];
  /** The source's kind if absent. */
  origin?: Origin;
  redeliveryPeriodMs?: number;
  /** Kept as the source's last payload. */
  payload?: unknown;
}

/**
 * Tells the team that a source's event was lost, since many senders never retry or report a refusal. Further refusals
 * count on the same alert until it is closed. Resolves with the error for the sender.
 */
export async function reportRefusal(context: ServerContext, source: Source, code: RefusalCode): Promise<ApiError> {
  const message = REFUSAL_MESSAGES[code];
  const event: InboundEvent = {
    action: 'trigger',
    title: `An event from ${source.name} was refused`,
    text: `${message} The event did not become an alert. Check ${source.name} for what it tried to report.`,
    dedupKey: REFUSAL_DEDUP_KEY,
  };
  await ingestEvents(context, { source, origin: source.kind, events: [event] });
  await recordSourceError(context, source, { code, message });
  return new ApiError(413, code, message);
}

/** The path of every source's events: checks the limits, commits and notifies, then records the source's activity. */
export async function acceptEvents(
  context: ServerContext,
  { source, events, origin = source.kind, redeliveryPeriodMs, payload }: ReceivedEvents,
): Promise<{ alertIds: string[]; events: InboundEvent[] }> {
  const result = finalizeEvents(events, source.name);
  if (result.status === 'refused') throw await reportRefusal(context, source, result.code);
  const { alertIds } = await ingestEvents(context, { source, origin, redeliveryPeriodMs, events: result.events });
  await recordSourceEvent(context, source, payload);
  return { alertIds, events: result.events };
}
