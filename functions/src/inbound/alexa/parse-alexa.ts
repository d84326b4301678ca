import type { TriggerEvent } from '@/domain/inbound-event';
import { getField, getText, isJsonObject } from '@/domain/json-fields';
import type { Severity } from '@/domain/severity';
import { parseGenericTrigger } from '../formats/generic';

/** A free-text slot cannot share an utterance with another slot, so the intent carries the severity. */
const SEVERITY_BY_INTENT = new Map<string, Severity>([['RaiseCriticalAlertIntent', 'critical']]);
const STOP_INTENTS = ['AMAZON.StopIntent', 'AMAZON.CancelIntent', 'AMAZON.NavigateHomeIntent'];

export type AlexaCommand = { type: 'raise'; event: TriggerEvent } | { type: 'prompt' | 'stop' | 'ignore' };

export function isAlexaRequest(payload: unknown): boolean {
  return isJsonObject(getField(payload, 'context', 'System')) && getText(payload, 'request', 'type') !== undefined;
}

/** Prefers the canonical value of a custom slot type to the synonym that was spoken. */
function getSlotValue(slot: unknown): string | undefined {
  const resolutions = getField(slot, 'resolutions', 'resolutionsPerAuthority');
  const values = Array.isArray(resolutions) ? resolutions.flatMap((resolution) => getField(resolution, 'values')) : [];
  return getText(values.find(isJsonObject), 'value', 'name') ?? getText(slot, 'value');
}

/** Slots are read as keys of the generic format. Without a title or text slot, the other slots form the title. */
export function parseAlexaRequest(payload: unknown): AlexaCommand {
  const request = getField(payload, 'request');
  const requestType = getText(request, 'type');
  if (requestType === 'LaunchRequest') return { type: 'prompt' };
  if (requestType !== 'IntentRequest') return { type: 'ignore' };

  const intentName = getText(request, 'intent', 'name') ?? '';
  const isDenied = getText(request, 'intent', 'confirmationStatus') === 'DENIED';
  if (STOP_INTENTS.includes(intentName) || isDenied) return { type: 'stop' };

  const slots = getField(request, 'intent', 'slots');
  const slotEntries = Object.entries(isJsonObject(slots) ? slots : {});
  const trigger = parseGenericTrigger(
    Object.fromEntries(slotEntries.map(([name, slot]) => [name, getSlotValue(slot)])),
  );
  const title = trigger.title || trigger.text || trigger.params?.map(({ value }) => value).join(' ');
  if (!title) return { type: 'prompt' };

  const requestId = getText(request, 'requestId');
  return {
    type: 'raise',
    event: {
      ...trigger,
      title: title.charAt(0).toUpperCase() + title.slice(1),
      severity: trigger.severity ?? SEVERITY_BY_INTENT.get(intentName),
      redeliveryKey: requestId && `alexa:${requestId}`,
    },
  };
}

/** A question keeps the session open for the answer. */
export function createAlexaResponse(speech?: { text: string; isQuestion?: boolean }): object {
  if (!speech) return { version: '1.0', response: {} };
  const outputSpeech = { type: 'PlainText', text: speech.text };
  const reprompt = speech.isQuestion ? { outputSpeech } : undefined;
  return { version: '1.0', response: { outputSpeech, reprompt, shouldEndSession: !speech.isQuestion } };
}
