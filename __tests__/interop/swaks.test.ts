import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { MAX_MEDIA_BYTES } from '@/domain/media';
import type { Relay } from '@/smtp-relay/src/start-relay';
import { downloadAttachments, listTeamAlerts, startTestRelay } from '../support/inbound/inbound-team';
import { createMp3 } from '../support/inbound/mail-fixtures';
import { describeSends, setUpTestServer } from '../support/set-up-test-server';

const server = setUpTestServer();
let relay: Relay;
let directory: string;

beforeAll(async () => {
  relay = await startTestRelay(server);
  directory = await mkdtemp(path.join(tmpdir(), 'swaks-'));
});
afterAll(() => Promise.all([relay.close(), rm(directory, { recursive: true })]));

test('swaks delivers a 10 MB mp3', async () => {
  const team = await server.createTeam();
  const mp3 = createMp3(MAX_MEDIA_BYTES);
  const mp3Path = path.join(directory, 'note.mp3');
  await writeFile(mp3Path, mp3);

  await promisify(execFile)('swaks', [
    ...['--server', '127.0.0.1', '--port', String(relay.port), '--helo', 'intercom.example', '--suppress-data'],
    ...['--from', 'intercom@factory.example', '--to', team.inboundEmail],
    ...['--header', 'Subject: Gate 2 is stuck', '--body', 'The barrier is half open.', '--attach', `@${mp3Path}`],
  ]);

  expect(await listTeamAlerts(server, team)).toMatchObject([
    { title: 'Gate 2 is stuck', text: 'The barrier is half open.' },
  ]);
  expect((await downloadAttachments(server, team)).map((bytes) => bytes.equals(mp3))).toEqual([true]);
  expect(describeSends(server.takeSends(), team)).toEqual(['push Ana']);
});
