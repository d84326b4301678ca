import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { MAX_MAIL_BYTES } from '@/domain/inbound-limits';
import { API_TIMEOUT_MS } from './mail-api';
import type { RelayConfig } from './relay-config';
import { createSmtpError, handleMessage, handleRecipient, type SmtpReply } from './smtp-handlers';

const MAX_RECIPIENT_COUNT = 100;

export interface Relay {
  port: number;
  /** Stops listening, and resolves when the open connections have ended. */
  close(): Promise<void>;
}

/** Listens for SMTP and forwards each mail to the API. It stores nothing: the sender's queue is the only queue. */
export async function startRelay(config: RelayConfig, logger: Pick<Console, 'error'>): Promise<Relay> {
  function toTemporaryFailure(error: unknown): SmtpReply {
    logger.error('Mail API request failed', error);
    return createSmtpError(451, 'The alert service is unavailable. Try again later.');
  }

  const server = new SMTPServer({
    name: config.SMTP_NAME,
    secure: config.SMTP_TLS === 'implicit',
    cert: config.SMTP_TLS_CERT_FILE,
    key: config.SMTP_TLS_KEY_FILE,
    // The recipient address is the credential.
    disabledCommands: config.SMTP_TLS === 'off' ? ['AUTH', 'STARTTLS'] : ['AUTH'],
    size: MAX_MAIL_BYTES,
    // A sender that knew the limit would give up before it names a recipient, and no team could be told.
    hideSize: true,
    maxClients: config.SMTP_MAX_CLIENTS,
    maxRecipients: MAX_RECIPIENT_COUNT,
    socketTimeout: 2 * API_TIMEOUT_MS,
    disableReverseLookup: true,
    // Devices are often configured with a sender address that is not valid.
    lenientAddressParsing: true,
    onMailFrom(_address, session, reply) {
      reply(config.SMTP_TLS === 'required' && !session.secure ? createSmtpError(530, 'Issue STARTTLS first.') : null);
    },
    onRcptTo({ address }, { envelope }, reply) {
      void handleRecipient(config, address, envelope).catch(toTemporaryFailure).then(reply);
    },
    onData(stream, { envelope }, reply) {
      void handleMessage(config, stream, envelope).catch(toTemporaryFailure).then(reply);
    },
  });
  server.on('error', (error) => logger.error('SMTP connection failed', error.message));

  const listener = server.listen(config.SMTP_PORT, config.SMTP_HOST);
  await once(listener, 'listening');
  const address = listener.address();
  return {
    port: typeof address === 'object' && address ? address.port : config.SMTP_PORT,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
