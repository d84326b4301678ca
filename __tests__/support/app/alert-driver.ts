import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { z } from 'zod';
import type { SampleTeam, SampleTeamOptions } from '@/dev/server/create-sample-team';
import type { Alert } from '@/domain/alert';
import { fromAlertResource, getAlertEndpoint, listAuditEntriesEndpoint } from '@/domain/api/alert-endpoints';
import { getAlertsCollection } from '@/domain/collections';
import { MINUTE_MS } from '@/domain/primitives';
import { server } from './app-server';
import { launchApp } from './launch-app';

/** A team of Ana, Ben and Mara, in which only Ana is on duty unless `options` say otherwise. */
export async function createAlertTeam(options: SampleTeamOptions = {}) {
  const team = await server.createTeam({ memberCount: 3, onDutyCount: 1, ...options });
  const [ana, ben] = team.members;
  if (!ben) throw new Error(`createAlertTeam needs 2 members, got memberCount=${team.members.length}`);
  return { team, ana, ben };
}

/** Like `createAlertTeam`, with the app signed in as Ana. */
export async function launchAsAna(options: SampleTeamOptions = {}) {
  const context = await createAlertTeam(options);
  return { ...context, app: await launchApp({ member: context.ana }) };
}

/** Posts `event` to the team's webhook, and returns the new alert's id. */
export async function raiseAlert(
  team: SampleTeam,
  event: { title: string } & Record<string, unknown>,
): Promise<string> {
  const { body } = await server.postWebhook(team, event);
  return z.object({ alertIds: z.tuple([z.string()]) }).parse(body).alertIds[0];
}

/** Stores `count` closed alerts, one minute apart and older than the alert `templateId`, titled "Past alert 1" and up. */
export async function storeHistory(team: SampleTeam, templateId: string, count: number): Promise<void> {
  const { path } = getAlertsCollection(team.teamId);
  const template = fromAlertResource(await getStoredAlert(team, templateId));
  const documents = Array.from({ length: count }, (_, index) => {
    const id = `past-${index + 1}`;
    const createdAt = new Date(template.createdAt.getTime() - (index + 1) * MINUTE_MS);
    const data: Alert = {
      ...template,
      id,
      title: `Past alert ${index + 1}`,
      createdAt,
      status: 'closed',
      closedAt: createdAt,
      nextEscalationAt: null,
    };
    return { path: `${path}/${id}`, data };
  });
  await server.setDocuments(documents);
}

export function getStoredAlert(team: SampleTeam, alertId: string) {
  return server.call(team.members[0], getAlertEndpoint, { params: { alertId } });
}

export async function getAuditActions(team: SampleTeam, alertId: string) {
  const { items } = await server.call(team.members[0], listAuditEntriesEndpoint, { params: { alertId } });
  return items.map(({ action }) => action);
}

/** Matches the accessible name of the list row for `title`. */
export const matchRow = (title: string) => new RegExp(`^${title},`);

export const findRow = (title: string) => screen.findByLabelText(matchRow(title));

export async function openAlert(title: string): Promise<void> {
  // `userEvent.press` takes real time, so a slow render can turn it into a long press, which selects the row.
  fireEvent.press(await findRow(title));
  await screen.findByLabelText('Chat about this alert');
}

export async function pressControl(label: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByLabelText(label));
}
