import type { SMTPServerDataStream, SMTPServerEnvelope, SMTPServerError } from 'smtp-server';
import { checkRecipientEndpoint, receiveMailEndpoint, reportOversizedMailEndpoint } from '@/domain/api/mail-endpoints';
import { MAX_MAIL_BYTES, REFUSAL_MESSAGES } from '@/domain/inbound-limits';
import { callMailApi, type MailApiResult } from './mail-api';
import type { RelayConfig } from './relay-config';

/** Null accepts the command with 250. */
export type SmtpReply = SMTPServerError | null;

export function createSmtpError(responseCode: number, message: string): SMTPServerError {
  return Object.assign(new Error(message), { responseCode });
}

function toReply(result: MailApiResult): SmtpReply {
  if (result.status === 'refused') return createSmtpError(552, result.message);
  return result.status === 'accepted' ? null : createSmtpError(550, 'No alert source has this address.');
}

/** The team is told through an alert, since many devices discard a refusal. */
async function refuseOversizedMail(config: RelayConfig, address: string): Promise<MailApiResult> {
  const result = await callMailApi(config, reportOversizedMailEndpoint, address);
  return result.status === 'accepted' ? { status: 'refused', message: REFUSAL_MESSAGES.mail_too_large } : result;
}

export async function handleRecipient(config: RelayConfig, address: string, envelope: SMTPServerEnvelope) {
  const declaredSizeBytes = envelope.mailFrom && envelope.mailFrom.args ? Number(envelope.mailFrom.args.SIZE) : 0;
  if (declaredSizeBytes > MAX_MAIL_BYTES) return toReply(await refuseOversizedMail(config, address));
  return toReply(await callMailApi(config, checkRecipientEndpoint, address));
}

/** Resolves with null only after the API has committed the mail's alerts. */
export async function handleMessage(config: RelayConfig, stream: SMTPServerDataStream, envelope: SMTPServerEnvelope) {
  const chunks: Buffer[] = [];
  for await (const chunk of stream) {
    if (!stream.sizeExceeded) chunks.push(chunk);
  }
  const message = Buffer.concat(chunks);

  const results: MailApiResult[] = [];
  const failures: unknown[] = [];
  // In sequence, to bound memory. One recipient's failure does not delay the alerts of the others.
  for (const { address } of envelope.rcptTo) {
    const request = stream.sizeExceeded
      ? refuseOversizedMail(config, address)
      : callMailApi(config, receiveMailEndpoint, address, message);
    await request.then(
      (result) => results.push(result),
      (error: unknown) => failures.push(error),
    );
  }
  // SMTP has one reply for all recipients. On the sender's retry, the API recognizes what it already has.
  if (failures.length > 0) throw failures[0];
  const replies = results.map(toReply);
  return replies.includes(null) ? null : (replies[0] ?? null);
}
