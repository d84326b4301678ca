const MEGABYTE = 1024 * 1024;

export const MAX_WEBHOOK_BYTES = MEGABYTE;
export const MAX_MAIL_BYTES = 25 * MEGABYTE;
export const MAX_MAIL_AUDIO_COUNT = 5;
export const MAX_NESTING_DEPTH = 32;
export const MAX_EVENTS_PER_REQUEST = 500;
/** The most that an event may carry. The alert stores the first MAX_PARAM_COUNT of them. */
export const MAX_PARAMS_PER_EVENT = 5000;

export const formatMegabytes = (sizeBytes: number) => `${Math.ceil((10 * sizeBytes) / MEGABYTE) / 10} MB`;

/** Why an inbound request or mail was refused. The sender and the team see the same sentence. */
export const REFUSAL_MESSAGES = {
  body_too_large: `The request body exceeds the limit of ${formatMegabytes(MAX_WEBHOOK_BYTES)}.`,
  nesting_too_deep: `The JSON exceeds the limit of ${MAX_NESTING_DEPTH} levels of nesting.`,
  too_many_events: `The request exceeds the limit of ${MAX_EVENTS_PER_REQUEST} events.`,
  too_many_params: `An event exceeds the limit of ${MAX_PARAMS_PER_EVENT} params.`,
  mail_too_large: `The mail exceeds the limit of ${formatMegabytes(MAX_MAIL_BYTES)}.`,
  mail_too_complex: 'The mail exceeds the limit on MIME parts, nesting or header size.',
};
export type RefusalCode = keyof typeof REFUSAL_MESSAGES;

export interface Refusal {
  status: 'refused';
  code: RefusalCode;
}
