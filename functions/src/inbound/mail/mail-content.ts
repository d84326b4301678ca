import { convert } from 'html-to-text';
import PostalMime, { type Attachment, type Email } from 'postal-mime';

/** How many levels of mail forwarded as an attachment are read, and how many such attachments per level. */
const MAX_FORWARD_DEPTH = 2;
const MAX_FORWARD_COUNT = 5;
const MAX_HTML_DEPTH = 200;
const MAX_HTML_LENGTH = 1_000_000;

export interface MailFile {
  name: string;
  mime: string;
  bytes: Uint8Array;
}

export interface MailContent {
  subject: string;
  text: string;
  files: MailFile[];
}

function convertHtml(html: string): string {
  // Inline images are removed first, so that they do not push the text past the length limit.
  const markup = html.replace(/data:[\w/+.-]{1,50};base64,[\w+/=\s]*/g, '').slice(0, MAX_HTML_LENGTH);
  const text = convert(markup, {
    wordwrap: false,
    limits: { maxDepth: MAX_HTML_DEPTH },
    selectors: [
      { selector: 'img', format: 'skip' },
      { selector: 'title', format: 'skip' },
      { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
      // By default the cells of a row would run together, and headings would turn upper-case.
      { selector: 'tr', format: 'block', options: { leadingLineBreaks: 1, trailingLineBreaks: 1 } },
      ...['td', 'th'].map((selector) => ({ selector, format: 'inlineSurround', options: { suffix: ' ' } })),
      ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, options: { uppercase: false } })),
    ],
  });
  return text
    .split('\n')
    .map((line) => line.trimEnd())
    .join('\n');
}

function toFile({ filename, mimeType, content }: Attachment): MailFile {
  return {
    name: filename ?? '',
    mime: mimeType,
    bytes: typeof content === 'string' ? Buffer.from(content) : new Uint8Array(content),
  };
}

const isForwardedMail = ({ name, mime }: MailFile) => mime === 'message/rfc822' || /\.eml$/i.test(name);

/** Returns the text and files of `mail`, followed by those of the mails that it forwards as attachments. */
export async function readMailContent(mail: Email, depth = 0): Promise<MailContent> {
  const files = mail.attachments.map(toFile);
  const forwardedFiles = depth < MAX_FORWARD_DEPTH ? files.filter(isForwardedMail).slice(0, MAX_FORWARD_COUNT) : [];
  const forwardedMails = await Promise.all(
    forwardedFiles.map(async ({ bytes }) => readMailContent(await PostalMime.parse(bytes), depth + 1)),
  );
  const ownText = mail.text?.trim() || convertHtml(mail.html ?? '').trim();
  const forwardedTexts = forwardedMails.map(({ subject, text }) => `Forwarded: ${subject}\n${text}`.trim());
  return {
    subject: mail.subject?.replace(/\s+/g, ' ').trim() || (forwardedMails[0]?.subject ?? ''),
    text: [ownText, ...forwardedTexts].filter(Boolean).join('\n\n').replaceAll('\r\n', '\n'),
    files: [...files.filter((file) => !isForwardedMail(file)), ...forwardedMails.flatMap((content) => content.files)],
  };
}
