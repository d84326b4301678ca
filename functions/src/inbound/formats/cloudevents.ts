import type { IncomingHttpHeaders } from 'node:http';
import type { FieldMapping } from '@/domain/field-mapping';
import type { InboundEvent } from '@/domain/inbound-event';
import { getField, getText, isJsonObject, listJsonFields } from '@/domain/json-fields';
import { parseJsonOrText } from '../bounded-json';
import { joinTitle } from '../title';
import { parseGeneric } from './generic';

interface CloudEvent {
  getAttribute(name: string): string | undefined;
  data: unknown;
}

function readCloudEvent(payload: unknown, headers: IncomingHttpHeaders): CloudEvent | undefined {
  if (headers['ce-specversion']) return { getAttribute: (name) => getText(headers, `ce-${name}`), data: payload };
  if (getText(payload, 'specversion') === undefined) return undefined;
  const base64Data = getText(payload, 'data_base64');
  const data = base64Data ? Buffer.from(base64Data, 'base64').toString() : getField(payload, 'data');
  return {
    getAttribute: (name) => getText(payload, name),
    data: typeof data === 'string' ? parseJsonOrText(data) : data,
  };
}

/** A CloudEvent in structured or binary mode. Its data is in the generic format, or in the source's mapping. */
export function parseCloudEvent(
  payload: unknown,
  headers: IncomingHttpHeaders,
  fieldMapping: FieldMapping | null,
): InboundEvent[] | undefined {
  const cloudEvent = readCloudEvent(payload, headers);
  if (!cloudEvent) return undefined;
  const [id, source, type, subject] = ['id', 'source', 'type', 'subject'].map(cloudEvent.getAttribute);
  const redeliveryKey = id && `cloudevents:${JSON.stringify([source, id])}`;

  // Mapped paths start at the request body, which in structured mode has the data under `data`.
  const isStructured = cloudEvent.data !== payload && isJsonObject(payload);
  const mappedBody = isStructured ? { ...payload, data: cloudEvent.data } : payload;
  const event = parseGeneric(cloudEvent.data, fieldMapping, mappedBody);
  if (event.action !== 'trigger') return [{ ...event, redeliveryKey }];
  return [
    {
      ...event,
      title: event.title || (event.text ? '' : joinTitle(type, subject)),
      params: [...(event.params ?? []), ...listJsonFields({ type, source, subject }, 'event')],
      redeliveryKey,
    },
  ];
}
