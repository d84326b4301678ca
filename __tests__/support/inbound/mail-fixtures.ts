import { randomUUID } from 'node:crypto';

const MP3_FRAME_HEADER = [0xff, 0xfb, 0x90, 0x00];

export interface MailPart {
  contentType: string;
  content: string | Buffer;
  fileName?: string;
}

/** Bytes that start like an mp3 file. */
export function createMp3(sizeBytes = 2048): Buffer {
  return Buffer.concat([Buffer.from(MP3_FRAME_HEADER), Buffer.alloc(sizeBytes - MP3_FRAME_HEADER.length, 0x55)]);
}

export const createTextPart = (content: string): MailPart => ({ contentType: 'text/plain; charset=utf-8', content });

export function createMp3Part(sizeBytes?: number): MailPart {
  return { contentType: 'audio/mpeg', fileName: 'voicemail.mp3', content: createMp3(sizeBytes) };
}

function formatPart({ contentType, content, fileName }: MailPart): string[] {
  return [
    `Content-Type: ${contentType}`,
    'Content-Transfer-Encoding: base64',
    ...(fileName === undefined ? [] : [`Content-Disposition: attachment; filename="${fileName}"`]),
    '',
    Buffer.from(content).toString('base64').replace(/.{76}/g, '$&\r\n'),
  ];
}

/** Builds a raw multipart mail. A header whose value is undefined is left out. */
export function createMail(headers: Record<string, string | undefined>, ...parts: MailPart[]): Buffer {
  const boundary = randomUUID();
  const allHeaders = {
    From: 'chiller@factory.example',
    'Message-ID': `<${randomUUID()}@factory.example>`,
    'Content-Type': `multipart/mixed; boundary="${boundary}"`,
    ...headers,
  };
  const lines = [
    ...Object.entries(allHeaders).flatMap(([name, value]) => (value === undefined ? [] : `${name}: ${value}`)),
    '',
    ...parts.flatMap((part) => [`--${boundary}`, ...formatPart(part)]),
    `--${boundary}--`,
    '',
  ];
  return Buffer.from(lines.join('\r\n'));
}
