import { createHash } from 'node:crypto';
import PostalMime, { type Email } from 'postal-mime';
import { type AlertParam, MAX_PARAM_KEY_LENGTH } from '@/domain/alert';
import type { TriggerEvent } from '@/domain/inbound-event';
import { formatMegabytes, MAX_MAIL_AUDIO_COUNT, type Refusal } from '@/domain/inbound-limits';
import { listJsonFields } from '@/domain/json-fields';
import { MAX_MEDIA_BYTES } from '@/domain/media';
import { truncateText } from '@/domain/text';
import { detectMediaType } from '../../services/media/media-type';
import { restoreWindows1252Characters } from '../charset';
import { isAutomaticReply } from './automatic-reply';
import { type MailContent, type MailFile, readMailContent } from './mail-content';

export type MailResult =
  { status: 'parsed'; event: TriggerEvent; audioFiles: MailFile[] } | { status: 'automatic_reply' } | Refusal;

/** The alert's note about an audio file that it does not have. */
export function createSkippedFileParam(file: MailFile, reason: string): AlertParam {
  return { key: truncateText(`Skipped ${file.name || 'audio'}`, MAX_PARAM_KEY_LENGTH), value: reason };
}

/** A file is an mp3 by its content, under any name and MIME label. Other files are ignored. */
function selectAudioFiles(files: readonly MailFile[]): { audioFiles: MailFile[]; notes: AlertParam[] } {
  const audioFiles: MailFile[] = [];
  const notes: AlertParam[] = [];
  for (const file of files) {
    const sizeBytes = file.bytes.length;
    if (detectMediaType(file.bytes)?.kind !== 'audio') {
      if (/\.mp3$/i.test(file.name)) notes.push(createSkippedFileParam(file, 'The file is not mp3 audio.'));
    } else if (sizeBytes > MAX_MEDIA_BYTES) {
      const reason = `${formatMegabytes(sizeBytes)} is over the limit of ${formatMegabytes(MAX_MEDIA_BYTES)}.`;
      notes.push(createSkippedFileParam(file, reason));
    } else if (audioFiles.length === MAX_MAIL_AUDIO_COUNT) {
      notes.push(createSkippedFileParam(file, `An alert takes at most ${MAX_MAIL_AUDIO_COUNT} audio files.`));
    } else {
      audioFiles.push(file);
    }
  }
  return { audioFiles, notes };
}

/**
 * Devices reuse a Message-ID, so the content is part of the key. Trace headers are not, since they differ between
 * attempts. A mail with neither id nor date cannot be told from a repeated alarm, and gets no key.
 */
function createRedeliveryKey({ messageId, date }: Email, { subject, text, files }: MailContent): string | undefined {
  if (!messageId && !date) return undefined;
  const hash = createHash('sha256').update(JSON.stringify([messageId, date, subject, text]));
  for (const { bytes } of files) hash.update(bytes);
  return `mail:${hash.digest('hex')}`;
}

export async function parseMail(message: Uint8Array): Promise<MailResult> {
  let mail: Email;
  let content: MailContent;
  try {
    mail = await PostalMime.parse(message);
    if (isAutomaticReply(mail)) return { status: 'automatic_reply' };
    content = await readMailContent(mail);
  } catch {
    // postal-mime reads malformed mail leniently, and rejects only past its limits.
    return { status: 'refused', code: 'mail_too_complex' };
  }
  const { audioFiles, notes } = selectAudioFiles(content.files);
  const event: TriggerEvent = {
    action: 'trigger',
    title: restoreWindows1252Characters(content.subject),
    text: restoreWindows1252Characters(content.text),
    params: [...listJsonFields({ From: mail.from?.address }), ...notes],
    redeliveryKey: createRedeliveryKey(mail, content),
  };
  return { status: 'parsed', event, audioFiles };
}
