import type { AlertParam, Audience } from './alert';
import type { Severity } from './severity';

interface EventIdentity {
  /** Events with the same key from one source are processed once within the redelivery period. */
  redeliveryKey?: string;
}

/** Text may have any length: the pipeline truncates it. An absent field takes the source's default. */
export interface TriggerEvent extends EventIdentity {
  action: 'trigger';
  title: string;
  text?: string;
  severity?: Severity;
  category?: string;
  audience?: Audience;
  location?: { lat: number; lon: number };
  params?: AlertParam[];
  /** Matches the alert of the same source that is not closed. An empty key matches nothing. */
  dedupKey?: string;
}

export interface StatusEvent extends EventIdentity {
  action: 'acknowledge' | 'resolve';
  dedupKey: string;
}

export interface NoteEvent extends EventIdentity {
  action: 'annotate';
  dedupKey: string;
  text: string;
}

/** What every inbound format is parsed into. */
export type InboundEvent = TriggerEvent | StatusEvent | NoteEvent;
