import type { Refusal } from '@/domain/inbound-limits';
import { isJsonObject } from '@/domain/json-fields';
import { TEXT_KEYS, TITLE_KEYS } from './formats/generic';
import { parseBoundedJson, parseJsonOrText } from './bounded-json';
import { decodeText } from './charset';

export type DecodeResult = { status: 'decoded'; payload: unknown } | Refusal;

type FormEntry = [name: string, value: string];

const FORM_FIELD = /^[\w.%+[\]-]+=/;
/** Form fields in which senders wrap a whole JSON document. */
const JSON_FIELD_NAMES = ['payload', 'data', 'json'];

/** `curl -d` leaves spaces unescaped. A known field name tells such a form from prose like "level=3 is too low". */
function isUrlEncodedForm(text: string): boolean {
  const fields = text.split('&').filter(Boolean);
  if (fields.length === 0 || !fields.every((field) => FORM_FIELD.test(field))) return false;
  const knownNames = [...TITLE_KEYS, ...TEXT_KEYS, ...JSON_FIELD_NAMES];
  return !/\s/.test(text) || fields.some((field) => knownNames.includes(field.replace(/=.*/s, '').toLowerCase()));
}

async function readMultipartForm(bytes: Uint8Array, contentType: string): Promise<FormEntry[] | undefined> {
  const response = new Response(new Uint8Array(bytes), { headers: { 'content-type': contentType } });
  // React Native's global FormData type hides Node's, which is iterable.
  const form = (await response.formData().catch(() => undefined)) as Iterable<[string, unknown]> | undefined;
  return form && [...form].filter((entry): entry is FormEntry => typeof entry[1] === 'string');
}

function toFormPayload(entries: FormEntry[]): unknown {
  const [name = '', value = ''] = entries[0] ?? [];
  const document = entries.length === 1 && JSON_FIELD_NAMES.includes(name) ? parseJsonOrText(value) : undefined;
  if (isJsonObject(document)) return document;

  const valueByName = new Map<string, string>();
  for (const [fieldName, fieldValue] of entries) {
    const earlierValue = valueByName.get(fieldName);
    valueByName.set(fieldName, earlierValue ? `${earlierValue}, ${fieldValue}` : fieldValue);
  }
  return Object.fromEntries(valueByName);
}

/**
 * Reads a body as JSON, else as a form, else as text. Senders mislabel bodies, so `contentType` only supplies the
 * charset and the boundary of a multipart form.
 */
export async function decodeBody(bytes: Uint8Array, contentType = ''): Promise<DecodeResult> {
  // A PLC sends its whole fixed-size buffer, padded with NUL.
  const text = decodeText(bytes, contentType).replaceAll('\0', '').trim();

  const json = parseBoundedJson(text);
  if (json.status === 'too_deep') return { status: 'refused', code: 'nesting_too_deep' };
  if (json.status === 'parsed') {
    // A client that serializes an already serialized body sends a JSON string.
    return { status: 'decoded', payload: typeof json.value === 'string' ? parseJsonOrText(json.value) : json.value };
  }

  const multipartEntries = /^multipart\//i.test(contentType) ? await readMultipartForm(bytes, contentType) : undefined;
  const entries = multipartEntries ?? (isUrlEncodedForm(text) ? [...new URLSearchParams(text)] : undefined);
  return { status: 'decoded', payload: entries ? toFormPayload(entries) : text };
}
