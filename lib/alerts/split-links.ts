import { tokenize } from 'linkifyjs';

/** An alert's text comes from outside the team, so it must not open other schemes or apps. */
const ALLOWED_URL_PATTERN = /^(https?|mailto):/i;
/** Without this prefix, file and host names such as `backup.sh` would become links. */
const EXPLICIT_URL_PATTERN = /^(https?:\/\/|www\.)/i;

export interface TextSegment {
  content: string;
  url: string | null;
}

/** Splits `text` into web links, email addresses and plain segments. Joined, the contents equal `text`. */
export function splitLinks(text: string): TextSegment[] {
  return tokenize(text).map((token) => {
    const content = token.toString();
    const url = token.toHref('https');
    const isLink = token.isLink && (token.t === 'email' || EXPLICIT_URL_PATTERN.test(content));
    return { content, url: isLink && ALLOWED_URL_PATTERN.test(url) ? url : null };
  });
}
