import type { Alert } from '@/domain/alert';
import type { Member } from '@/domain/member';
import type { Period } from '@/domain/period';
import { links } from '@/domain/push-notification';
import type { Team } from '@/domain/team';
import { formatCount } from '@/domain/text';
import { formatZoneName, formatZonePeriod } from '@/domain/zone-format';
import type { Transaction } from '../../db/transaction';
import { getZone } from '../duty/time-zone';
import { scheduleMail, schedulePushNotice } from '../notifications/notices';
import { listManagers } from './members';

const MAX_LISTED_ITEM_COUNT = 20;
const MANAGER_FOLLOW_UPS = [
  'Regenerate the addresses of your sources',
  'Check where your outbound webhooks send alerts',
];

interface RemovalReport {
  team: Team;
  member: Member;
  isAccountDeletion: boolean;
  gaps: Period[];
  ownedAlerts: Alert[];
  /** The numbers of the policy levels that named only `member`. */
  vacatedLevels: number[];
}

interface Consequence {
  summary: string;
  heading: string;
  items: string[];
  link: string;
}

/** Most urgent first. */
function listConsequences({ team, member, gaps, ownedAlerts, vacatedLevels }: RemovalReport, now: Date): Consequence[] {
  const zone = getZone(team.timeZone, now);
  return [
    {
      summary: `${formatCount(ownedAlerts.length, 'alert')} to reassign`,
      heading: 'These alerts need a new owner:',
      items: ownedAlerts.map(({ title }) => title),
      link: links.alerts,
    },
    {
      summary: `${formatCount(gaps.length, 'gap')} in the schedule`,
      heading: `Nobody covers these times now (${formatZoneName(team.timeZone)}):`,
      items: gaps.map((gap) => formatZonePeriod(zone, gap)),
      link: links.duty,
    },
    {
      summary: `${formatCount(vacatedLevels.length, 'escalation level')} to review`,
      heading: 'These escalation levels named nobody else, and now go to the managers:',
      items: vacatedLevels.map((level) => `Level ${level}`),
      link: links.team,
    },
    {
      summary: 'connections to check',
      heading: 'These belong to the team, so a former manager may still be able to use them:',
      items: member.role === 'manager' ? MANAGER_FOLLOW_UPS : [],
      link: links.team,
    },
  ].filter(({ items }) => items.length > 0);
}

function formatSection({ heading, items }: Consequence): string {
  const omittedCount = items.length - MAX_LISTED_ITEM_COUNT;
  const lines = items.slice(0, MAX_LISTED_ITEM_COUNT).map((item) => `- ${item}`);
  return [heading, ...lines, ...(omittedCount > 0 ? [`- and ${omittedCount} more`] : [])].join('\n');
}

/** Pushes a summary to the remaining managers and mails the details. It sends nothing if the removal left nothing open. */
export async function scheduleRemovalNotice(transaction: Transaction, report: RemovalReport): Promise<void> {
  const { team, member, isAccountDeletion } = report;
  const consequences = listConsequences(report, transaction.now);
  if (consequences.length === 0 && !isAccountDeletion) return;

  const managers = (await listManagers(transaction, team.id)).filter(({ id }) => id !== member.id);
  const title = `${member.displayName} ${isAccountDeletion ? 'left' : 'was removed from'} ${team.name}`;
  schedulePushNotice(transaction, managers, {
    title,
    body: consequences.map(({ summary }) => summary).join(', ') || 'No shift or alert is affected',
    link: consequences[0]?.link ?? links.team,
  });
  if (consequences.length === 0) return;
  const text = [`${title}.`, ...consequences.map(formatSection)].join('\n\n');
  scheduleMail(transaction, managers, { subject: title, text });
}
