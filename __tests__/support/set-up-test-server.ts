import type { RecordedSend } from '@/dev/server/recording-senders';
import { listMissingIndexes } from './index-usage';
import { deleteDocuments } from './test-project';
import { TestServer } from './test-server';

/**
 * Runs a `TestServer` for this test file, with an empty database and the default context in each test. A test fails
 * if it ends with a send or a logged error that it has not taken, and the file fails if one of its queries needs an
 * index that firestore.indexes.json lacks.
 */
export function setUpTestServer(options?: ConstructorParameters<typeof TestServer>[0]): TestServer {
  const server = new TestServer(options);
  const { respondToSend } = server;
  const defaultContext = { ...server.context };

  beforeAll(() => server.start());
  afterAll(async () => {
    await server.stop();
    expect(await listMissingIndexes(server.projectId)).toEqual([]);
  });

  afterEach(async () => {
    const unexpected = { sends: server.takeSends(), errorLogs: server.takeErrorLogs() };
    Object.assign(server.context, defaultContext);
    server.respondToSend = respondToSend;
    server.clock.set(new Date());
    await deleteDocuments(server.projectId);
    expect(unexpected).toEqual({ sends: [], errorLogs: [] });
  });
  return server;
}

/** Returns sorted lines such as "push Ana", for comparing who was notified and how. */
export function describeSends(
  sends: RecordedSend[],
  team: { members: { userId: string; displayName: string }[] },
): string[] {
  const getFirstName = (userId: string) =>
    team.members.find((member) => member.userId === userId)?.displayName.split(' ')[0];
  return sends.map(({ channel, userId }) => `${channel} ${getFirstName(userId) ?? userId}`).sort();
}
