import JSON5 from 'json5';
import { MAX_NESTING_DEPTH } from '@/domain/inbound-limits';

export type JsonResult = { status: 'parsed'; value: unknown } | { status: 'invalid' | 'too_deep' };

function exceedsDepth(value: unknown, remainingDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return remainingDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, remainingDepth - 1));
}

/** A 64-bit id would be rounded to a double, and neighbouring ids would then share one deduplication key. */
const STRING_OR_LONG_INTEGER = /"(?:[^"\\]+|\\.)*"|(?<![\d.eE+-])-?\d{16,}(?![\d.eE])/g;

function quoteLongIntegers(json: string): string {
  return json.replace(STRING_OR_LONG_INTEGER, (token) => (token.startsWith('"') ? token : `"${token}"`));
}

/** JSON5 covers what templates and scripts get wrong: trailing commas, comments, single quotes and NaN. */
function parseLeniently(text: string): unknown {
  try {
    const value: unknown = JSON.parse(text);
    // The pattern is linear only on valid JSON, where every string is terminated.
    return /\d{16}/.test(text) ? JSON.parse(quoteLongIntegers(text)) : value;
  } catch (error) {
    if (!/^\s*[{[/]/.test(text)) throw error;
    return JSON5.parse(text);
  }
}

/** The only way in which a sender's JSON is read, so that every later recursion has a bounded depth. */
export function parseBoundedJson(text: string): JsonResult {
  let value: unknown;
  try {
    value = parseLeniently(text);
  } catch {
    return { status: 'invalid' };
  }
  return exceedsDepth(value, MAX_NESTING_DEPTH) ? { status: 'too_deep' } : { status: 'parsed', value };
}

/** For a field that may hold JSON or prose. */
export function parseJsonOrText(text: string): unknown {
  const json = parseBoundedJson(text);
  return json.status === 'parsed' ? json.value : text;
}
