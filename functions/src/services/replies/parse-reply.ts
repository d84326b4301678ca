export type ReplyAction = 'acknowledge' | 'close';

const REPLY_CODE = /(?<!\d)\d{3}[ .-]?\d{3}(?!\d)/g;
const SIGNATURE = /\bsent (from|with|via)\b.*/s;
/** A question or a refusal that has no words. Taking it for an acknowledgement would stop the escalation. */
const QUESTION_OR_REFUSAL = /[?❓👎❌🚫⛔🙅]/u;

const CLOSE_WORDS = new Set(['close', 'closed', 'resolve', 'resolved']);

/** Any word outside these two lists makes a reply ambiguous ("can't take 123456"), and it then changes nothing. */
const NEUTRAL_WORDS = new Set(
  `ack acked acknowledge acknowledged ok okay yes reply to alert code and please pls thanks thank you thx
   i m im am on it got my way omw mine take taking`.split(/\s+/),
);

const ACTION_BY_KEY = new Map<string, ReplyAction>([
  ['1', 'acknowledge'],
  ['2', 'close'],
]);

/**
 * Returns null unless `text` is a command for one alert. A phone's reaction quotes the notification, which names
 * the code twice, so it is no command.
 */
export function parseTextReply(text: string): { action: ReplyAction; replyCode: string } | null {
  const normalizedText = text.normalize('NFKC').toLowerCase().replace(SIGNATURE, '');
  if (QUESTION_OR_REFUSAL.test(normalizedText)) return null;
  const [code, ...otherCodes] = normalizedText.match(REPLY_CODE) ?? [];
  const words: string[] = normalizedText.match(/\p{Letter}+/gu) ?? [];
  if (!code || otherCodes.length > 0 || !words.every((word) => CLOSE_WORDS.has(word) || NEUTRAL_WORDS.has(word))) {
    return null;
  }
  const action = words.some((word) => CLOSE_WORDS.has(word)) ? 'close' : 'acknowledge';
  return { action, replyCode: code.replace(/\D/g, '') };
}

/** Accepts a repeated key and the `#` that ends an entry. Returns null for no key, or for different keys. */
export function parseKeyPress(digits: string): ReplyAction | null {
  const [key = '', ...otherKeys] = new Set(digits.match(/\d/g));
  return otherKeys.length === 0 ? (ACTION_BY_KEY.get(key) ?? null) : null;
}

/** Returns E.164. Gateways also send `4915…`, `004915…`, `tel:+49…`, or an unescaped `+` that decodes to a space. */
export function parseSenderNumber(sender: string): string {
  return `+${sender.replace(/\D/g, '').replace(/^00/, '')}`;
}
