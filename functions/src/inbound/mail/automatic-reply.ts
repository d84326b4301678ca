import type { Email } from 'postal-mime';

/**
 * True for bounces, read receipts and out-of-office replies. Other machine-generated mail is what monitoring tools
 * send, so `Auto-Submitted: auto-generated`, `Precedence: bulk` and an empty envelope sender do not count.
 */
export function isAutomaticReply(mail: Email): boolean {
  const getHeader = (name: string) => mail.headers.find(({ key }) => key === name)?.value ?? '';
  const isGeneratedReply = /^auto-generated/i.test(getHeader('auto-submitted')) && mail.inReplyTo !== undefined;
  return (
    /^auto-replied/i.test(getHeader('auto-submitted')) ||
    /^auto[_-]reply/i.test(getHeader('precedence')) ||
    /^multipart\/report/i.test(getHeader('content-type')) ||
    /^mailer-daemon(@|$)/i.test(mail.from?.address ?? '') ||
    ['x-autoreply', 'x-autorespond', 'x-failed-recipients'].some(getHeader) ||
    // Exchange marks its out-of-office replies as generated, but so do ticket systems that thread their mail.
    (isGeneratedReply && /^(automatic reply|out of office)/i.test(mail.subject ?? ''))
  );
}
