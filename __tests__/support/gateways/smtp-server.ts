import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';

const USERNAME = 'rousewell';
const PASSWORD = 'p@ss/word';

const createSmtpError = (responseCode: number) => Object.assign(new Error('Refused'), { responseCode });

/** Starts a mail server on a free loopback port. It requires a password, and refuses `responseCodeByRecipient`. */
export async function startSmtpServer() {
  const mails: { recipients: string[]; mail: Email }[] = [];
  const responseCodeByRecipient = new Map<string, number>();
  const events = new EventEmitter();
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ username, password }, _session, callback) {
      if (username === USERNAME && password === PASSWORD) callback(null, { user: username });
      else callback(createSmtpError(535));
    },
    onRcptTo({ address }, _session, callback) {
      const responseCode = responseCodeByRecipient.get(address);
      callback(responseCode ? createSmtpError(responseCode) : null);
    },
    onData(stream, { envelope }, callback) {
      void buffer(stream).then(async (bytes) => {
        mails.push({ recipients: envelope.rcptTo.map(({ address }) => address), mail: await PostalMime.parse(bytes) });
        callback(null);
        events.emit('mail');
      });
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.server.address() as AddressInfo;
  return {
    url: `smtp://${USERNAME}:${encodeURIComponent(PASSWORD)}@127.0.0.1:${port}`,
    mails,
    waitForNextMail: () => once(events, 'mail'),
    responseCodeByRecipient,
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}

export type SmtpServer = Awaited<ReturnType<typeof startSmtpServer>>;
