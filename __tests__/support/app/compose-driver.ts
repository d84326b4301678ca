import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { SampleTeam } from '@/dev/server/create-sample-team';
import { type AlertResource, listAlertsEndpoint } from '@/domain/api/alert-endpoints';
import type { ApiClient } from '@/lib/api/api-client';
import { createApiMediaStore } from '@/lib/services/api-media-store';
import { server } from './app-server';

/** For the `services` option of `launchApp`. */
export const createRealMediaServices = (api: ApiClient) => ({ mediaStore: createApiMediaStore(api) });

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function listAlerts(team: SampleTeam): Promise<AlertResource[]> {
  return (await server.call(team.members[0], listAlertsEndpoint)).items;
}

/** Waits until the server holds exactly one alert, which matches `expected`. */
export async function expectOnlyAlert(team: SampleTeam, expected: object): Promise<void> {
  await waitFor(async () => expect(await listAlerts(team)).toMatchObject([expected]));
}
