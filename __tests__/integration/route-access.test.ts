import { listDocumentsMentioning } from '@/__tests__/support/list-documents';
import {
  type AccessRow,
  EXPECTED_STATUS_WITH_SECRET,
  EXPECTED_STATUSES,
  ROUTES_REFUSING_API_KEYS,
} from '@/__tests__/support/route-access-table';
import { routeSamples } from '@/__tests__/support/route-samples/all-samples';
import {
  formatRouteName,
  type RouteSample,
  type SampleFixture,
  type SampleRequest,
  sendSampleRequest,
} from '@/__tests__/support/route-samples/route-sample';
import { addCaller } from '@/__tests__/support/route-samples/sample-caller';
import { setUpTestServer } from '@/__tests__/support/set-up-test-server';
import { createApiKeyEndpoint } from '@/domain/api/api-key-endpoints';
import { removeMemberEndpoint } from '@/domain/api/team-endpoints';
import { apiRoutes, mailFunctionRoutes } from '@/functions/src/routes/all-routes';
import { codeRecordsCollection } from '@/functions/src/services/accounts/code-records';

/** Every generated id, token and hash. */
const IDENTIFIER_PATTERN = /[0-9a-f]{20,}/g;

const server = setUpTestServer();

function getSample(routeName: string): RouteSample {
  const sample = routeSamples.find(({ endpoint }) => formatRouteName(endpoint) === routeName);
  if (!sample) throw new Error(`no route sample for routeName=${routeName}`);
  return sample;
}

async function createManagerFixture(): Promise<SampleFixture> {
  const team = await server.createTeam({ memberCount: 2 });
  return { server, team, caller: await addCaller(server, team.teamId, 'manager') };
}

/** Resolves with an ID token that is still valid, of a manager who has left `team`. */
async function signInAsRemovedManager({ team }: SampleFixture) {
  const { id: userId, idToken } = await addCaller(server, team.teamId, 'manager');
  await server.call(team.members[0], removeMemberEndpoint, { params: { userId } });
  return { idToken };
}

async function signInAsOtherManager() {
  return server.signIn((await server.createTeam({ memberCount: 1 })).members[0]);
}

/** Leaves out one-time codes, since anybody may request or attempt one for any address. */
async function listTeamDocuments({ team, caller }: SampleFixture): Promise<string[]> {
  const ids = [team.teamId, caller.id, ...team.members.map(({ userId }) => userId)];
  const documents = await listDocumentsMentioning(server.projectId, ids);
  return documents.filter((json) => !json.includes(`/${codeRecordsCollection.path}/`));
}

/** Calls the route as each of the five callers. The three from outside the team go first. */
async function callAsEachCaller({ endpoint, arrange }: RouteSample) {
  const send = (request: SampleRequest, idToken: string | null) =>
    sendSampleRequest(server, endpoint, { ...request, ...request.withoutSecret }, idToken);
  const fixture = await createManagerFixture();
  const [removedManager, otherManager, responder] = await Promise.all([
    signInAsRemovedManager(fixture),
    signInAsOtherManager(),
    addCaller(server, fixture.team.teamId, 'responder'),
  ]);

  const request = await arrange(fixture);
  const documentsBefore = await listTeamDocuments(fixture);
  const signedOut = await send(request, null);
  const removed = await send(request, removedManager.idToken);
  const other = await send(request, otherManager.idToken);
  const documentsAfter = await listTeamDocuments(fixture);

  // Another team's manager can have used up a unique value of the first request, such as an email address.
  const managerRequest = other.status === 201 ? await arrange(fixture) : request;
  const manager = await send(managerRequest, fixture.caller.idToken);
  const ownResponder = await send(await arrange({ ...fixture, caller: responder }), responder.idToken);
  server.takeSends();

  const statuses: AccessRow = [signedOut.status, removed.status, other.status, ownResponder.status, manager.status];
  return { statuses, outsideResponses: signedOut.text + removed.text + other.text, documentsBefore, documentsAfter };
}

test('the table has a row for each route, and no other', () => {
  const routeNames = [...apiRoutes, ...mailFunctionRoutes].map(({ endpoint }) => formatRouteName(endpoint));

  expect(Object.keys(EXPECTED_STATUSES).sort()).toEqual(routeNames.sort());
});

describe.each(Object.entries(EXPECTED_STATUSES))('%s', (routeName, expectedStatuses) => {
  let outcome: Awaited<ReturnType<typeof callAsEachCaller>>;

  beforeAll(async () => {
    outcome = await callAsEachCaller(getSample(routeName));
  });

  test(`answers signed out, removed, other manager, responder and manager with ${expectedStatuses.join(', ')}`, () => {
    expect(outcome.statuses).toEqual(expectedStatuses);
  });

  test("returns none of the team's ids and secrets to callers from outside", () => {
    const identifiers = new Set(outcome.documentsBefore.join().match(IDENTIFIER_PATTERN));

    expect(identifiers.size).toBeGreaterThan(0);
    expect([...identifiers].filter((identifier) => outcome.outsideResponses.includes(identifier))).toEqual([]);
  });

  test("changes none of the team's documents for callers from outside", () => {
    expect(outcome.documentsAfter).toEqual(outcome.documentsBefore);
  });
});

test.each(Object.entries(EXPECTED_STATUS_WITH_SECRET))(
  '%s answers its own secret with %i',
  async (routeName, status) => {
    const { endpoint, arrange } = getSample(routeName);
    const request = await arrange(await createManagerFixture());

    const response = await sendSampleRequest(server, endpoint, request, null);

    server.takeSends();
    expect(response.status).toBe(status);
  },
);

test.each(ROUTES_REFUSING_API_KEYS)("%s refuses a manager's API key", async (routeName) => {
  const { endpoint, arrange } = getSample(routeName);
  const fixture = await createManagerFixture();
  const { key } = await server.call(fixture.caller, createApiKeyEndpoint, { body: { name: 'Script' } });

  const response = await sendSampleRequest(server, endpoint, await arrange(fixture), key);

  server.takeSends();
  expect(response).toEqual({ status: 403, text: expect.stringContaining('sign_in_required') });
});
