import { DEFAULT_CATEGORIES, type AlertCategory } from '@/domain/alert-presets';
import { membersCollection, teamsCollection } from '@/domain/collections';
import { escalationPolicySchema } from '@/domain/escalation-policy';
import type { Member, Role } from '@/domain/member';
import type { Source } from '@/domain/source';
import type { Transaction } from '@/functions/src/db/transaction';
import { registerDevice } from '@/functions/src/services/devices/devices';
import { createSource } from '@/functions/src/services/sources/create-source';
import { addMember } from '@/functions/src/services/teams/add-member';
import { createTeam } from '@/functions/src/services/teams/create-team';

const DEMO_MANAGER = { displayName: 'Ana Keller', email: 'ana@plant.example' };
export const DEMO_TIME_ZONE = 'Europe/Berlin';

const PLANT_CATEGORIES: AlertCategory[] = [
  { name: 'Heating', icon: 'fire' },
  { name: 'Cooling', icon: 'thermometer-alert' },
  { name: 'Data', icon: 'database' },
  { name: 'Access', icon: 'boom-gate' },
  { name: 'Service', icon: 'wrench' },
];

export type DemoMemberKey = 'ana' | 'jonas' | 'ben' | 'mara' | 'priya' | 'tomas';
export type DemoSourceKey = 'plc' | 'sensors' | 'prometheus' | 'mail';

export interface DemoTeam {
  teamId: string;
  teamName: string;
  webhookToken: string;
  members: Record<DemoMemberKey, Member>;
  sources: Record<DemoSourceKey, Source>;
}

async function addPhoneAndDevice(transaction: Transaction, member: Member, index: number, canReceivePush: boolean) {
  // The German regulator reserves 0171 39200xx for fiction.
  const phone = `+49171392000${index}`;
  transaction.update(membersCollection, member.id, { phone, smsEnabled: true, voiceEnabled: true });
  await registerDevice(transaction, member, {
    id: `demo-${member.id}`,
    name: index % 2 === 0 ? 'iPhone 15' : 'Pixel 8',
    platform: index % 2 === 0 ? 'ios' : 'android',
    pushToken: canReceivePush ? `fake-${member.id}` : null,
    allowsCriticalAlerts: index % 2 === 0,
  });
}

/** Creates the team with its members, their phones, its sources and its policy, and no history. */
export async function createDemoTeam(transaction: Transaction): Promise<DemoTeam> {
  const { team, manager, webhookSource, mailSource } = await createTeam(transaction, {
    name: 'Plant maintenance',
    plan: 'standard',
    timeZone: DEMO_TIME_ZONE,
    manager: DEMO_MANAGER,
  });
  const teamId = team.id;
  const addDemoMember = (key: DemoMemberKey, displayName: string, role: Role = 'responder') =>
    addMember(transaction, { teamId, email: `${key}@plant.example`, displayName, role });
  const addWebhook = (name: string, defaultCategory: string) =>
    createSource(transaction, { teamId, name, kind: 'webhook', defaultCategory }).source;

  const members = {
    ana: manager,
    jonas: await addDemoMember('jonas', 'Jonas Weber'),
    ben: await addDemoMember('ben', 'Ben Okafor'),
    mara: await addDemoMember('mara', 'Mara Lindqvist', 'manager'),
    priya: await addDemoMember('priya', 'Priya Shah'),
    tomas: await addDemoMember('tomas', 'Tomás Novak'),
  };
  await Promise.all(
    Object.values(members).map((member, index) =>
      addPhoneAndDevice(transaction, member, index, member !== members.priya),
    ),
  );

  const level2Selector = { type: 'members', userIds: [members.ben.id, members.mara.id] };
  transaction.update(teamsCollection, teamId, {
    categories: [...DEFAULT_CATEGORIES, ...PLANT_CATEGORIES],
    escalationPolicy: escalationPolicySchema.parse({
      levels: [
        { level: 1, targetMinutes: 2, channels: ['push'] },
        { level: 2, targetMinutes: 5, channels: ['sms', 'voice'], recipientSelector: level2Selector },
        { level: 3, targetMinutes: 10, channels: ['push', 'sms', 'voice'], recipientSelector: { type: 'team' } },
      ],
      severities: ['major', 'critical'],
    }),
  });

  const sources = {
    plc: addWebhook('Boiler house PLC', 'Heating'),
    sensors: addWebhook('Sensors', 'Cooling'),
    prometheus: addWebhook('Prometheus', 'Data'),
    mail: mailSource.source,
  };
  return { teamId, teamName: team.name, webhookToken: webhookSource.token, members, sources };
}
