export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function getFirstName(displayName: string): string {
  return splitWords(displayName)[0] ?? '';
}

/** The first letters of the first and last word of `displayName`. */
export function getInitials(displayName: string): string {
  const letters = splitWords(displayName).map((word) => [...word][0]);
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}
