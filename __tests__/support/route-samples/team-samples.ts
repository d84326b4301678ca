import { DEFAULT_CATEGORIES, DEFAULT_TEMPLATES } from '@/domain/alert-presets';
import { getPlanEndpoint } from '@/domain/api/billing-endpoints';
import { getPolicyEndpoint, updatePolicyEndpoint } from '@/domain/api/policy-endpoints';
import { getPresetsEndpoint, updatePresetsEndpoint } from '@/domain/api/preset-endpoints';
import {
  addMemberEndpoint,
  deleteAccountEndpoint,
  getMemberEndpoint,
  getTeamEndpoint,
  listMembersEndpoint,
  listTimeZonesEndpoint,
  removeMemberEndpoint,
  setMemberRoleEndpoint,
  updateTeamEndpoint,
} from '@/domain/api/team-endpoints';
import { DEFAULT_ESCALATION_POLICY } from '@/domain/escalation-policy';
import { arrangeShift } from './duty-samples';
import { defineSample, getTeammate } from './route-sample';
import { addCaller, generateEmail } from './sample-caller';

export const teamSamples = [
  defineSample(getTeamEndpoint),
  defineSample(updateTeamEndpoint, () => ({ body: { name: 'Night crew' } })),
  defineSample(listTimeZonesEndpoint),
  defineSample(getPlanEndpoint),

  defineSample(listMembersEndpoint),
  defineSample(getMemberEndpoint, ({ team }) => ({ params: { userId: getTeammate(team).userId } })),
  defineSample(addMemberEndpoint, () => ({ body: { email: generateEmail(), displayName: 'Noor Haddad' } })),
  defineSample(setMemberRoleEndpoint, async ({ server, team }) => ({
    params: { userId: (await addCaller(server, team.teamId, 'manager')).id },
    body: { role: 'responder' as const },
  })),
  defineSample(removeMemberEndpoint, async (fixture) => {
    const { id: userId } = await addCaller(fixture.server, fixture.team.teamId, 'responder');
    await arrangeShift(fixture, userId);
    return { params: { userId } };
  }),
  defineSample(deleteAccountEndpoint),

  defineSample(getPolicyEndpoint),
  defineSample(updatePolicyEndpoint, () => ({ body: DEFAULT_ESCALATION_POLICY })),
  defineSample(getPresetsEndpoint),
  defineSample(updatePresetsEndpoint, () => ({
    body: { templates: DEFAULT_TEMPLATES, categories: DEFAULT_CATEGORIES },
  })),
];
