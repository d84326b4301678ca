const COMBINING_MARKS = /[\u0300-\u036f]/g;

function normalizeText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}

/** True if every word of `search` occurs in one of `fields`, whatever its case and accents. */
export function matchesSearch(fields: readonly (string | null)[], search: string): boolean {
  const text = normalizeText(fields.join(' '));
  return normalizeText(search)
    .split(/\s+/)
    .every((word) => text.includes(word));
}
