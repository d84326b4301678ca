import { setTimeout } from 'node:timers/promises';
import { z } from 'zod';
import type { SendFailure } from '@/domain/delivery';
import type { Logger } from '../context';
import { GATEWAY_TIMEOUT_MS } from './gateway-request';
import type { MailMessage, MailSender, SendResult } from './senders';

export interface MailServerConfig {
  /** `smtps://user:password@host` for implicit TLS, or `smtp://…` for STARTTLS. */
  url: string;
  from: string;
  timeoutMs?: number;
}

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

const smtpErrorSchema = z
  .object({ code: z.string(), command: z.string(), responseCode: z.number() })
  .partial()
  .catch({});

function classifySmtpError({ code, command, responseCode = 0 }: z.infer<typeof smtpErrorSchema>): SendFailure {
  if (code === 'ETIMEDOUT') return 'gateway_timeout';
  if (responseCode < 500) return 'gateway_error';
  return command === 'RCPT TO' ? 'invalid_recipient' : 'rejected';
}

export function createSmtpMailSender(
  { url, from, timeoutMs = GATEWAY_TIMEOUT_MS }: MailServerConfig,
  logger: Logger,
): MailSender {
  async function sendMail({ to, subject, text }: MailMessage): Promise<SendResult> {
    // Imported on first use, so that the webhook's cold start does not load it.
    const { createTransport } = await import('nodemailer');
    try {
      const transport = createTransport({
        url,
        // Mail carries sign-in codes and the server's password, so it never leaves this host in clear text.
        requireTLS: !LOOPBACK_HOSTS.includes(new URL(url).hostname),
        connectionTimeout: timeoutMs,
        greetingTimeout: timeoutMs,
        socketTimeout: timeoutMs,
      });
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
      return { status: 'sent' };
    } catch (error) {
      const smtpError = smtpErrorSchema.parse(error);
      logger.warn('mail server did not accept a message', smtpError);
      return { status: 'failed', failure: classifySmtpError(smtpError) };
    }
  }

  /** nodemailer's timeouts apply to each step of the dialogue. This one limits their sum. */
  async function waitForTimeout(): Promise<SendResult> {
    await setTimeout(timeoutMs, undefined, { ref: false });
    return { status: 'failed', failure: 'gateway_timeout' };
  }

  return { isConfigured: true, send: (message) => Promise.race([sendMail(message), waitForTimeout()]) };
}
