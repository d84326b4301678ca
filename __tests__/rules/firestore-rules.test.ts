import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
} from 'firebase/firestore';
import { DEFAULT_SOUND_BY_SEVERITY, SOUNDS } from '@/domain/sound';
import { generateId } from '@/functions/src/identifiers';
import { listRuleOutcomes } from '../support/rule-coverage';
import { readRules } from '../support/test-project';

const projectId = `demo-rules-${generateId()}`;
let environment: RulesTestEnvironment;

const USERS = {
  manager: { teamId: 'plant', role: 'manager', isActive: true },
  responder: { teamId: 'plant', role: 'responder', isActive: true },
  teammate: { teamId: 'plant', role: 'responder', isActive: true },
  removed: { teamId: 'plant', role: 'manager', isActive: false },
  outsider: { teamId: 'office', role: 'manager', isActive: true },
};
type Caller = keyof typeof USERS | 'signed out' | 'no account';
const NON_MEMBERS: Caller[] = ['signed out', 'no account', 'removed', 'outsider'];

const TEAM_DOCUMENTS = [
  'teams/plant',
  'users/teammate',
  'teams/plant/alerts/pump',
  'teams/plant/alerts/pump/audit/entry',
  'teams/plant/alerts/pump/annotations/note',
  'teams/plant/alerts/pump/deliveries/push',
  'teams/plant/sources/plc',
  'teams/plant/shifts/night',
  'teams/plant/rotations/weekly',
  'teams/plant/swapRequests/saturday',
  'teams/plant/handovers/morning',
  'teams/plant/chatChannels/plant',
  'teams/plant/messages/hello',
];
const OWNED_DOCUMENTS = ['devices/phone', 'teams/plant/dutySessions/monday'];
const SECRET_DOCUMENTS = [
  'sourceCredentials/hash',
  'sourceActivity/plc',
  'teams/plant/outboundWebhooks/tickets',
  'teams/plant/media/photo',
  'teams/plant/members/responder/dutyCorrections/monday',
  'calendarFeeds/hash',
  'oneTimeCodes/hash',
  'passkeys/credential',
  'apiKeys/hash',
  'emailClaims/hash',
  'receipts/hash',
  'tasks/escalation',
  'unlisted/document',
  'teams/plant/unlisted/document',
  'teams/plant/alerts/pump/unlisted/document',
];

function getFirestore(caller: Caller) {
  const context =
    caller === 'signed out' ? environment.unauthenticatedContext() : environment.authenticatedContext(caller);
  return context.firestore();
}

const getReference = (caller: Caller, path: string) => doc(getFirestore(caller), path);

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({ projectId, firestore: { rules: await readRules() } });
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    for (const path of [...TEAM_DOCUMENTS, ...OWNED_DOCUMENTS, ...SECRET_DOCUMENTS]) {
      await setDoc(doc(firestore, path), { teamId: 'plant', userId: 'responder' });
    }
    const profile = { displayName: 'Ana', photoUrl: null, soundBySeverity: DEFAULT_SOUND_BY_SEVERITY };
    for (const [id, user] of Object.entries(USERS)) await setDoc(doc(firestore, 'users', id), { ...profile, ...user });
  });
});

afterAll(() => environment.cleanup());

describe.each(TEAM_DOCUMENTS)('%s', (path) => {
  test('is readable by a member', () => assertSucceeds(getDoc(getReference('responder', path))));

  test.each(NON_MEMBERS)('is not readable by: %s', (caller) => assertFails(getDoc(getReference(caller, path))));
});

describe.each([...TEAM_DOCUMENTS, ...OWNED_DOCUMENTS, ...SECRET_DOCUMENTS])('%s', (path) => {
  test.each<Caller>(['manager', 'responder'])('cannot be changed by a %s', (caller) =>
    assertFails(updateDoc(getReference(caller, path), { status: 'closed', plan: 'enterprise' })),
  );

  test('cannot be deleted by a manager', () => assertFails(deleteDoc(getReference('manager', path))));

  test('cannot be created by a manager', () =>
    assertFails(setDoc(getReference('manager', `${path}-new`), { teamId: 'plant', userId: 'manager' })));
});

test.each(SECRET_DOCUMENTS)('%s is not readable by a manager', (path) =>
  assertFails(getDoc(getReference('manager', path))),
);

describe('queries', () => {
  const listUsers = (teamId: string) =>
    getDocs(query(collection(getFirestore('responder'), 'users'), where('teamId', '==', teamId)));

  test("list the members of the caller's team", () => assertSucceeds(listUsers('plant')));

  test('do not list the members of another team', () => assertFails(listUsers('office')));

  test.each(['users', 'teams', 'devices'])('do not list all %s', (path) =>
    assertFails(getDocs(collection(getFirestore('manager'), path))),
  );
});

describe('a device', () => {
  test('is readable by its owner', () => assertSucceeds(getDoc(getReference('responder', 'devices/phone'))));

  test.each<Caller>(['manager', 'teammate', ...NON_MEMBERS])('is not readable by: %s', (caller) =>
    assertFails(getDoc(getReference(caller, 'devices/phone'))),
  );
});

describe('a duty session', () => {
  const path = 'teams/plant/dutySessions/monday';

  test.each<Caller>(['responder', 'manager'])('is readable by its owner and by managers: %s', (caller) =>
    assertSucceeds(getDoc(getReference(caller, path))),
  );

  test.each<Caller>(['teammate', ...NON_MEMBERS])('is not readable by: %s', (caller) =>
    assertFails(getDoc(getReference(caller, path))),
  );
});

describe("a member's own document", () => {
  const updateOwn = (fields: object) => updateDoc(getReference('responder', 'users/responder'), fields);

  test.each([
    { displayName: 'Tomás Novak' },
    { photoUrl: 'https://api.example/v1/media/abc' },
    { photoUrl: null },
    ...SOUNDS.map((critical) => ({ soundBySeverity: { ...DEFAULT_SOUND_BY_SEVERITY, critical } })),
  ])('accepts %j', (fields) => assertSucceeds(updateOwn(fields)));

  test.each([
    { role: 'manager' },
    { teamId: 'office' },
    { isActive: false },
    { onDuty: true },
    { isReachable: true },
    { email: 'other@example.com' },
    { phone: '+4915112345678' },
    { smsEnabled: true },
    { voiceEnabled: true },
  ])('refuses the server-written field in %j', (fields) => assertFails(updateOwn(fields)));

  test.each([
    { displayName: '  ' },
    { displayName: 'x'.repeat(81) },
    { displayName: 7 },
    { photoUrl: 'https://tracker.example/pixel.gif' },
    { soundBySeverity: { critical: 'siren' } },
    { soundBySeverity: { ...DEFAULT_SOUND_BY_SEVERITY, critical: 'silence' } },
  ])('refuses the invalid value in %j', (fields) => assertFails(updateOwn(fields)));

  test('cannot be changed after removal', () =>
    assertFails(updateDoc(getReference('removed', 'users/removed'), { displayName: 'Back' })));

  test('cannot be created without an account', () =>
    assertFails(setDoc(getReference('no account', 'users/no account'), USERS.manager)));
});

test("a manager cannot change another member's name", () =>
  assertFails(updateDoc(getReference('manager', 'users/responder'), { displayName: 'Renamed' })));

describe('a chat message', () => {
  function sendMessage(caller: Caller, fields: object = {}, id = generateId()) {
    const message = { id, channelId: 'plant', userId: caller, text: 'On my way', sentAt: serverTimestamp() };
    return setDoc(getReference(caller, `teams/plant/messages/${id}`), { ...message, ...fields });
  }

  test.each(['plant', 'pump'])('can be sent to the channel %s', (channelId) =>
    assertSucceeds(sendMessage('responder', { channelId })),
  );

  test('can have 2000 characters outside ASCII', () =>
    assertSucceeds(sendMessage('responder', { text: 'ü'.repeat(2000) })));

  test.each(NON_MEMBERS)('cannot be sent by: %s', (caller) => assertFails(sendMessage(caller)));

  test.each([
    ["another member's name", { userId: 'teammate' }],
    ['an unknown channel', { channelId: 'office' }],
    ['a time of its own', { sentAt: new Date(0) }],
    ['no text', { text: ' ' }],
    ['2001 characters', { text: 'x'.repeat(2001) }],
    ['another id', { id: 'other' }],
    ['an extra field', { isPinned: true }],
  ])('cannot have %s', (_description, fields) => assertFails(sendMessage('responder', fields)));

  test('cannot be overwritten by its author', () => assertFails(sendMessage('responder', {}, 'hello')));
});

// The emulator accumulates coverage per project, so this reads what the tests above exercised.
test('every rule has both allowed and refused a request', async () => {
  const outcomes = await listRuleOutcomes(projectId);

  expect(outcomes.filter(({ hasAllowed, hasRefused }) => !hasAllowed || !hasRefused)).toEqual([]);
});
