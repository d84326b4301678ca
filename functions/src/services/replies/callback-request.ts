import type { Request } from 'express';
import { parseJson } from '../../adapters/parse-json';
import { ApiError, createFieldError } from '../../http/api-error';
import { getBearerToken } from '../../http/authenticate';
import { readBody } from '../../http/request-body';
import { isSameSecret } from '../../identifiers';

const MAX_CALLBACK_BYTES = 64 * 1024;

/** The names under which gateways send each field, in lower case and in order of preference. */
const FIELD_NAMES = {
  from: ['from', 'sender', 'originator', 'msisdn'],
  text: ['text', 'body', 'message', 'content'],
  reference: ['reference'],
  digits: ['digits', 'dtmf', 'digit'],
};
type FieldName = keyof typeof FIELD_NAMES;

export type CallbackFields = Partial<Record<FieldName, string>>;

function getBasicPassword(request: Request): string | null {
  const credentials = /^Basic +(\S+)$/i.exec(request.get('authorization') ?? '')?.[1];
  return credentials
    ? Buffer.from(credentials, 'base64')
        .toString()
        .replace(/^[^:]*:/, '')
    : null;
}

/** Some gateways can set neither a header nor a password, so the query may carry the secret too. */
export function assertCallbackSecret(request: Request, expectedSecret: string | null): void {
  const secret = getBearerToken(request) ?? getBasicPassword(request) ?? request.query.secret;
  if (typeof secret === 'string' && isSameSecret(secret, expectedSecret)) return;
  throw new ApiError(401, 'unauthenticated', 'Send the gateway callback secret as a Bearer token or Basic password');
}

function parseBodyEntries(body: string): [string, unknown][] {
  if (!body.startsWith('{')) return [...new URLSearchParams(body)];
  const json = parseJson(body);
  if (!json) throw new ApiError(400, 'invalid_json', 'The request body is not valid JSON');
  return Object.entries(json);
}

/** Reads the query and a JSON or form body, whatever the Content-Type says. */
export async function readCallbackFields(request: Request): Promise<CallbackFields> {
  const body = new TextDecoder().decode(await readBody(request, MAX_CALLBACK_BYTES)).trim();
  const valueByName = new Map(
    [...Object.entries(request.query), ...parseBodyEntries(body)]
      .filter(([, value]) => typeof value === 'string' || typeof value === 'number')
      .map(([name, value]) => [name.toLowerCase(), String(value)]),
  );
  return Object.fromEntries(
    Object.entries(FIELD_NAMES).map(([field, names]) => [
      field,
      names.map((name) => valueByName.get(name)).find((value) => value !== undefined),
    ]),
  );
}

export function getRequiredField(fields: CallbackFields, field: FieldName): string {
  const value = fields[field];
  if (value === undefined) throw createFieldError(field, `Send one of these fields: ${FIELD_NAMES[field].join(', ')}`);
  return value;
}
