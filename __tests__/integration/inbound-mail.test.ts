import { checkRecipientEndpoint, receiveMailEndpoint, reportOversizedMailEndpoint } from '@/domain/api/mail-endpoints';
import { MAX_MAIL_BYTES } from '@/domain/inbound-limits';
import { MAX_MEDIA_BYTES } from '@/domain/media';
import { HOUR_MS } from '@/domain/primitives';
import type { Relay } from '@/smtp-relay/src/start-relay';
import { downloadAttachments, listTeamAlerts, startTestRelay } from '../support/inbound/inbound-team';
import { createMail, createMp3, createMp3Part, createTextPart } from '../support/inbound/mail-fixtures';
import { sendMail } from '../support/inbound/send-mail';
import { describeSends, setUpTestServer } from '../support/set-up-test-server';

const server = setUpTestServer();
const mail = createMail({ Subject: 'Chiller 2 tripped' }, createTextPart('High pressure'));
const voicemail = createMail({ Subject: 'Voicemail' }, createMp3Part());
let relay: Relay;

beforeAll(async () => {
  relay = await startTestRelay(server);
});
afterAll(() => relay.close());
afterEach(() => jest.restoreAllMocks());

describe('a mail', () => {
  test('becomes an alert before the relay answers 250', async () => {
    const team = await server.createTeam();

    expect(await sendMail(relay, team.inboundEmail, mail)).toMatchObject({ responseCode: 250 });

    expect(describeSends(server.takeSends(), team)).toEqual(['push Ana']);
    expect(await listTeamAlerts(server, team)).toMatchObject([
      { title: 'Chiller 2 tripped', text: 'High pressure', origin: 'email' },
    ]);
  });

  test('with only an HTML part in a legacy charset has a readable title and text', async () => {
    const team = await server.createTeam();
    const part = {
      contentType: 'text/html; charset=iso-8859-1',
      content: Buffer.from('<p>Kühler <b>A&amp;B</b></p>', 'latin1'),
    };

    await sendMail(relay, team.inboundEmail, createMail({ Subject: '=?iso-8859-1?Q?St=F6rung?=' }, part));

    expect(await listTeamAlerts(server, team)).toMatchObject([{ title: 'Störung', text: 'Kühler A&B' }]);
    expect(server.takeSends()).toHaveLength(1);
  });

  test('that is an automatic reply is accepted and dropped', async () => {
    const team = await server.createTeam();

    const reply = await sendMail(relay, team.inboundEmail, createMail({ 'Auto-Submitted': 'auto-replied' }));

    expect(reply.responseCode).toBe(250);
    expect(await listTeamAlerts(server, team)).toEqual([]);
  });

  test.each([
    [HOUR_MS - 1, 1],
    [HOUR_MS, 2],
  ])('that arrives again after %d ms leaves an alert count of %d', async (delayMs, alertCount) => {
    const team = await server.createTeam();

    await sendMail(relay, team.inboundEmail, mail);
    server.clock.set(new Date(server.clock.now().getTime() + delayMs));
    await sendMail(relay, team.inboundEmail, mail);

    expect(await listTeamAlerts(server, team)).toHaveLength(alertCount);
    expect(server.takeSends()).toHaveLength(alertCount);
  });
});

describe('an mp3', () => {
  test('is attached once, also after a redelivery, and a member can download it', async () => {
    const team = await server.createTeam();

    await sendMail(relay, team.inboundEmail, voicemail);
    await sendMail(relay, team.inboundEmail, voicemail);

    expect(await downloadAttachments(server, team)).toEqual([createMp3()]);
    expect(server.takeSends()).toHaveLength(1);
  });

  test('over 10 MB is skipped and noted', async () => {
    const team = await server.createTeam();

    await sendMail(relay, team.inboundEmail, createMail({}, createMp3Part(MAX_MEDIA_BYTES + 1)));

    const params = { 'Skipped voicemail.mp3': '10.1 MB is over the limit of 10 MB.' };
    expect(await listTeamAlerts(server, team)).toMatchObject([{ attachments: [], params }]);
    expect(server.takeSends()).toHaveLength(1);
  });

  test('is uploaded only after the notification is sent', async () => {
    const team = await server.createTeam();
    let sendsBeforeUpload: string[] = [];
    jest.spyOn(server.context.objectStore, 'put').mockImplementation(async () => {
      sendsBeforeUpload = describeSends(server.takeSends(), team);
    });

    await sendMail(relay, team.inboundEmail, voicemail);

    expect(sendsBeforeUpload).toEqual(['push Ana']);
  });

  test('that cannot be stored is noted, and the alert is kept', async () => {
    const team = await server.createTeam();
    jest.spyOn(server.context.objectStore, 'put').mockRejectedValue(new Error('The object store is unavailable'));

    expect(await sendMail(relay, team.inboundEmail, voicemail)).toMatchObject({ responseCode: 250 });

    const params = { 'Skipped voicemail.mp3': 'The file could not be stored.' };
    expect(await listTeamAlerts(server, team)).toMatchObject([{ title: 'Voicemail', attachments: [], params }]);
    expect(server.takeSends()).toHaveLength(1);
    expect(server.takeErrorLogs()).toMatchObject([{ message: 'mail audio not stored' }]);
  });
});

describe('a recipient', () => {
  test('matches in any letter case and with a tag', async () => {
    const team = await server.createTeam();

    await sendMail(relay, team.inboundEmail.toUpperCase().replace('@', '+chiller@'), mail);

    expect(server.takeSends()).toHaveLength(1);
  });

  test('of each of two teams gets its alert', async () => {
    const teams = [await server.createTeam(), await server.createTeam()];

    await sendMail(
      relay,
      teams.map(({ inboundEmail }) => inboundEmail),
      mail,
    );

    expect(server.takeSends().map(({ teamId }) => teamId)).toEqual(teams.map(({ teamId }) => teamId));
  });

  test.each([
    ['an unknown token', (address: string) => `0${address}`],
    ['another domain', (address: string) => address.replace(/@.*/, '@other.example')],
  ])('with %s is refused before the message is sent', async (_, changeAddress) => {
    const team = await server.createTeam();

    expect(await sendMail(relay, changeAddress(team.inboundEmail), mail)).toMatchObject({
      responseCode: 550,
      command: 'RCPT TO',
    });
  });
});

describe('a mail over 25 MB', () => {
  const refusal = { responseCode: 552, response: expect.stringContaining('limit of 25 MB') };

  test('is refused, and the team is told', async () => {
    const team = await server.createTeam();
    const largeMail = createMail({}, createMp3Part(MAX_MAIL_BYTES * 0.75));

    expect(await sendMail(relay, team.inboundEmail, largeMail)).toMatchObject(refusal);

    expect(await listTeamAlerts(server, team)).toMatchObject([{ title: 'An event from Email was refused' }]);
    expect(server.takeSends()).toHaveLength(1);
  });

  test('is refused before the transfer when its size is declared', async () => {
    const team = await server.createTeam();

    const reply = await sendMail(relay, team.inboundEmail, mail, { declaredSizeBytes: MAX_MAIL_BYTES + 1 });

    expect(reply).toMatchObject({ ...refusal, command: 'RCPT TO' });
    expect(server.takeSends()).toHaveLength(1);
  });
});

describe('the sender is asked to retry', () => {
  test('when the alert cannot be committed', async () => {
    const team = await server.createTeam();
    jest.spyOn(server.context.db, 'commit').mockRejectedValue(new Error('Firestore is unavailable'));

    expect(await sendMail(relay, team.inboundEmail, mail)).toMatchObject({ responseCode: 451, command: 'DATA' });
    expect(server.takeErrorLogs()).toHaveLength(1);
  });

  test.each([
    ['secret', () => ({ MAIL_RELAY_SECRET: 'another-relay-secret' })],
    ['API URL', () => ({ API_URL: `${server.apiUrl}/wrong` })],
  ])('when the relay has the wrong %s', async (_, getVariables) => {
    const team = await server.createTeam();
    const misconfiguredRelay = await startTestRelay(server, getVariables());

    const reply = await sendMail(misconfiguredRelay, team.inboundEmail, mail).finally(misconfiguredRelay.close);

    expect(reply.responseCode).toBe(451);
  });
});

test.each([checkRecipientEndpoint, receiveMailEndpoint, reportOversizedMailEndpoint])(
  "$method $path answers 401 to a member's key",
  async (endpoint) => {
    const team = await server.createTeam();

    const response = await server.request(team.members[0], endpoint, { params: { address: team.inboundEmail } });

    expect(response.status).toBe(401);
  },
);
