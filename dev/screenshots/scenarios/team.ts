import type { Scenario, ScenarioContext } from '@/dev/screenshots/scenario';
import { membersCollection } from '@/domain/collections';
import { runTransaction } from '@/functions/src/db/run-transaction';
import { addMember } from '@/functions/src/services/teams/add-member';

type Step = (context: ScenarioContext) => Promise<unknown>;

const runSteps =
  (...steps: Step[]): Step =>
  async (context) => {
    for (const step of steps) await step(context);
  };
const press =
  (name: string | RegExp): Step =>
  ({ page }) =>
    page.getByRole('button', { name, exact: true }).last().click();
const fill =
  (label: string, text: string): Step =>
  ({ page }) =>
    page.getByLabel(label, { exact: true }).fill(text);

const openTeam: Step = ({ openTab }) => openTab('Team');
const openBen: Step = ({ navigate, demo }) => navigate('Member', { userId: demo.members.ben.id });
const openAddMember: Step = ({ navigate }) => navigate('AddMember');
const openSettings: Step = ({ navigate }) => navigate('TeamSettings');
const searchZones = (search: string) =>
  runSteps(openSettings, press('Time zone'), fill('Search by city or zone', search));

const addManyMembers: Step = ({ server, team: { teamId } }) =>
  runTransaction(server.context, async (transaction) => {
    const names = [
      'Aaliyah Wolfeschlegelsteinhausen-Bergerdorff',
      ...Array.from({ length: 60 }, (_, index) => `Fitter ${index + 10}`),
    ];
    await Promise.all(
      names.map(async (displayName, index) => {
        const email = `member${index}@plant.example`;
        const { id } = await addMember(transaction, { teamId, displayName, email, role: 'responder' });
        const phone = index % 3 === 2 ? null : '+4915112345678';
        transaction.update(membersCollection, id, { phone, isReachable: index > 0, onDuty: index === 0 });
      }),
    );
  });

export const scenarios: Scenario[] = [
  { name: 'list', run: openTeam },
  { name: 'list-offline', role: 'responder', run: runSteps(openTeam, ({ goOffline }) => goOffline()) },
  { name: 'list-no-match', run: runSteps(openTeam, fill('Search the team', 'Zoe')) },
  { name: 'list-alone', team: 'empty', run: openTeam },
  { name: 'list-many', team: 'empty', prepare: addManyMembers, run: openTeam },
  { name: 'list-loading', prepare: ({ stallFirestore }) => stallFirestore('shifts'), run: openTeam },
  { name: 'member', run: openBen },
  { name: 'member-manage', run: runSteps(openBen, ({ scrollToEnd }) => scrollToEnd()) },
  { name: 'member-role', run: runSteps(openBen, press('Role')) },
  { name: 'member-remove', run: runSteps(openBen, press('Remove from team')) },
  {
    name: 'member-unreachable',
    role: 'responder',
    run: ({ navigate, demo }) => navigate('Member', { userId: demo.members.priya.id }),
  },
  {
    name: 'member-last-manager',
    team: 'empty',
    run: ({ navigate, member }) => navigate('Member', { userId: member.id }),
  },
  { name: 'member-shifts-error', prepare: ({ failApi }) => failApi('time-zone'), run: openBen },
  { name: 'member-removed', run: ({ navigate }) => navigate('Member', { userId: 'unknown' }) },
  { name: 'add', run: openAddMember },
  { name: 'add-invalid', run: runSteps(openAddMember, fill('Email address', 'lena@'), press('Send invitation')) },
  { name: 'add-responder', role: 'responder', run: openAddMember },
  { name: 'settings', run: openSettings },
  { name: 'settings-zones', run: searchZones('') },
  { name: 'settings-zones-search', run: searchZones('new') },
  { name: 'settings-zones-error', prepare: ({ failApi }) => failApi('time-zones'), run: searchZones('') },
  {
    name: 'settings-changed',
    run: runSteps(searchZones('new york'), ({ page }) =>
      page.getByRole('radio', { name: 'New York, America' }).click(),
    ),
  },
];
