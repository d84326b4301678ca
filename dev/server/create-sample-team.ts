import { randomInt } from 'node:crypto';
import { z } from 'zod';
import { membersCollection } from '@/domain/collections';
import type { Member, Role } from '@/domain/member';
import { isChannelInPlan, planSchema } from '@/domain/plan';
import type { ServerContext } from '@/functions/src/context';
import { runTransaction } from '@/functions/src/db/run-transaction';
import { generateId } from '@/functions/src/identifiers';
import { createApiKey } from '@/functions/src/services/api-keys/api-keys';
import { registerDevice } from '@/functions/src/services/devices/devices';
import { formatInboundAddress, formatWebhookUrl } from '@/functions/src/services/sources/source-credentials';
import { addMember } from '@/functions/src/services/teams/add-member';
import { createTeam } from '@/functions/src/services/teams/create-team';

const NAMES = ['Ana Keller', 'Ben Okafor', 'Mara Lindqvist', 'Jonas Weber', 'Priya Shah', 'Tomás Novak'];

export const sampleTeamOptionsSchema = z.object({
  plan: planSchema.default('standard'),
  memberCount: z.int().min(1).max(500).default(3),
  onDutyCount: z.int().min(0).default(1),
  timeZone: z.string().default('UTC'),
});
export type SampleTeamOptions = z.input<typeof sampleTeamOptionsSchema>;

export interface SampleMember {
  userId: string;
  teamId: string;
  displayName: string;
  email: string;
  phone: string;
  role: Role;
  apiKey: string;
  deviceId: string;
  pushToken: string;
}

export interface SampleTeam {
  teamId: string;
  webhookUrl: string;
  webhookSourceId: string;
  inboundEmail: string;
  /** The first is the manager. */
  members: [SampleMember, ...SampleMember[]];
}

/** Creates a team whose members each have an API key, a fake device and a phone number. It sends nothing. */
export function createSampleTeam(context: ServerContext, options: SampleTeamOptions = {}): Promise<SampleTeam> {
  const { plan, memberCount, onDutyCount, timeZone } = sampleTeamOptionsSchema.parse(options);
  const mailDomain = `${generateId()}.example`;
  const getIdentity = (index: number) => ({
    email: `member${index + 1}@${mailDomain}`,
    displayName: NAMES[index] ?? `Member ${index + 1}`,
  });

  return runTransaction(context, async (transaction) => {
    const newTeam = { name: 'Sample team', plan, timeZone, manager: getIdentity(0) };
    const { team, manager, webhookSource, mailSource } = await createTeam(transaction, newTeam);
    const responders = await Promise.all(
      Array.from({ length: memberCount - 1 }, (_, index) =>
        addMember(transaction, { ...getIdentity(index + 1), teamId: team.id, role: 'responder' }),
      ),
    );

    async function setUpSampleMember(member: Member, index: number): Promise<SampleMember> {
      const { id: userId, teamId, displayName, email, role } = member;
      const phone = `+49151${randomInt(10_000_000, 100_000_000)}`;
      const device = { id: generateId(), name: 'Sample phone', pushToken: `fake-${generateId()}` };
      const onDuty = index < onDutyCount;
      transaction.update(membersCollection, userId, {
        phone,
        onDuty,
        onDutySince: onDuty ? transaction.now : null,
        smsEnabled: isChannelInPlan(plan, 'sms'),
        voiceEnabled: isChannelInPlan(plan, 'voice'),
      });
      await registerDevice(transaction, member, { ...device, platform: 'android', allowsCriticalAlerts: false });
      const apiKey = createApiKey(transaction, member, 'Sample key').key;
      return {
        userId,
        teamId,
        displayName,
        email,
        phone,
        role,
        apiKey,
        deviceId: device.id,
        pushToken: device.pushToken,
      };
    }

    return {
      teamId: team.id,
      webhookUrl: formatWebhookUrl(context.config, webhookSource.token),
      webhookSourceId: webhookSource.source.id,
      inboundEmail: formatInboundAddress(context.config, mailSource.token),
      members: await Promise.all([
        setUpSampleMember(manager, 0),
        ...responders.map((member, index) => setUpSampleMember(member, index + 1)),
      ]),
    };
  });
}
