const ELLIPSIS = '…';
const LONE_SURROGATE = /\p{Surrogate}/gu;

/** Firestore refuses half of a surrogate pair, which a sender produces by cutting text through an emoji. */
export function replaceLoneSurrogates(text: string): string {
  return text.replace(LONE_SURROGATE, '\uFFFD');
}

/** Returns valid Unicode of at most `maxLength` code points, which ends in an ellipsis if it was cut. */
export function truncateText(text: string, maxLength: number): string {
  const characters = Array.from(replaceLoneSurrogates(text.slice(0, 2 * maxLength + 1)));
  return characters.length <= maxLength ? characters.join('') : characters.slice(0, maxLength - 1).join('') + ELLIPSIS;
}

/** Formats `items` as "A", "A and B" or "A, B and C". */
export function formatList(items: readonly string[]): string {
  return items.length <= 1 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

/** Formats a count with its noun: "1 alert", "3 alerts". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
