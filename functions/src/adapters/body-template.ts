import { parseJson } from './parse-json';

export type BodyFormat = 'json' | 'form';

export interface TemplateValues {
  to: string;
  text: string;
  reference: string;
}

const PLACEHOLDER = /\{\{\s*(\w+)\s*\}\}/g;
const SAMPLE_VALUES: TemplateValues = { to: '+15555550100', text: 'Sample "text"', reference: 'user.alert' };

const ENCODERS: Record<BodyFormat, (value: string) => string> = {
  json: (value) => JSON.stringify(value).slice(1, -1),
  form: (value) => new URLSearchParams({ '': value }).toString().slice(1),
};

function escapeXml(text: string): string {
  return text.replace(/[<>&"']/g, (character) => `&#${character.charCodeAt(0)};`).replace(/\p{Control}/gu, ' ');
}

function getPlaceholderValues({ to, text, reference }: TemplateValues): Map<string, string> {
  return new Map(Object.entries({ to, toDigits: to.replace('+', ''), text, textXml: escapeXml(text), reference }));
}

export function getBodyFormat(template: string): BodyFormat {
  return /^\s*(\[|\{(?!\{))/.test(template) ? 'json' : 'form';
}

/** Substitutes in one pass, so a placeholder inside a value stays text. */
export function renderBodyTemplate(template: string, values: TemplateValues): string {
  const placeholderValues = getPlaceholderValues(values);
  const encodeValue = ENCODERS[getBodyFormat(template)];
  return template.replace(PLACEHOLDER, (_, name: string) => encodeValue(placeholderValues.get(name) ?? ''));
}

/** Returns why `template` cannot produce a request, or null. */
export function findBodyTemplateError(template: string): string | null {
  const names = Array.from(template.matchAll(PLACEHOLDER), ([, name = '']) => name);
  const unknownName = names.find((name) => !getPlaceholderValues(SAMPLE_VALUES).has(name));
  if (unknownName) return `has the unknown placeholder {{${unknownName}}}`;
  if (!names.includes('to') && !names.includes('toDigits')) return 'must contain {{to}} or {{toDigits}}';
  if (!names.includes('text') && !names.includes('textXml')) return 'must contain {{text}} or {{textXml}}';
  if (getBodyFormat(template) === 'json' && parseJson(renderBodyTemplate(template, SAMPLE_VALUES)) === undefined) {
    return 'must be valid JSON, with its placeholders inside strings';
  }
  return null;
}
