import { type AlertParam, MAX_PARAM_KEY_LENGTH } from './alert';

/** Terminal colour codes in a script's output, and the NUL padding of fixed-width strings. */
const CONTROL_SEQUENCE = /\u001b\[[\d;]*m|\0/g;

export type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Follows `path` through nested objects. Keys match in any letter case. */
export function getField(value: unknown, ...path: string[]): unknown {
  return path.reduce((parent, name) => {
    if (!isJsonObject(parent)) return undefined;
    const lowerCaseName = name.toLowerCase();
    const key = Object.hasOwn(parent, name)
      ? name
      : Object.keys(parent).find((candidate) => candidate.toLowerCase() === lowerCaseName);
    return key === undefined ? undefined : parent[key];
  }, value);
}

/** Returns the string, number or boolean at `path` as trimmed text. Any other value, or a blank one, is undefined. */
export function getText(value: unknown, ...path: string[]): string | undefined {
  const field = getField(value, ...path);
  if (typeof field === 'object' || field === undefined) return undefined;
  return String(field).replace(CONTROL_SEQUENCE, '').trim() || undefined;
}

/**
 * Flattens `value` into dotted paths such as `machine.axes.0.name`. An array of scalars becomes one comma-separated
 * value. Null and blank values are left out. The caller has bounded the nesting depth.
 */
export function listJsonFields(value: unknown, path = ''): AlertParam[] {
  if (typeof value !== 'object' || value === null) {
    const text = getText(value);
    return text === undefined ? [] : [{ key: path, value: text }];
  }
  if (Array.isArray(value) && value.every((item) => typeof item !== 'object')) {
    return listJsonFields(value.join(', '), path);
  }
  // Cutting the prefix keeps the output linear in the input, whatever the length of the keys.
  const prefix = path ? `${path.slice(0, MAX_PARAM_KEY_LENGTH)}.` : '';
  return Object.entries(value).flatMap(([key, child]) => listJsonFields(child, prefix + key));
}
