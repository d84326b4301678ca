import { readFile } from 'node:fs/promises';
import type { ServerContext } from '@/functions/src/context';
import { parseRelayConfig } from '@/smtp-relay/src/relay-config';
import { startRelay } from '@/smtp-relay/src/start-relay';
import { createMail } from './mail-fixtures';
import { sendMail } from './send-mail';

/** Mails the file at `mp3Path` over SMTP, through a production relay in front of `context`'s API. */
export async function sendVoicemail({ config }: ServerContext, to: string, subject: string, mp3Path: string) {
  const attachment = { contentType: 'audio/mpeg', fileName: 'voicemail.mp3', content: await readFile(mp3Path) };
  const environment = { SMTP_HOST: '127.0.0.1', SMTP_PORT: '0', SMTP_TLS: 'off' };
  const relay = await startRelay(
    parseRelayConfig({
      ...environment,
      API_URL: config.apiUrl,
      MAIL_RELAY_SECRET: config.mailRelaySecret ?? undefined,
    }),
    console,
  );
  return sendMail(relay, to, createMail({ Subject: subject }, attachment)).finally(() => relay.close());
}
