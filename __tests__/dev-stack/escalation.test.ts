import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@/domain/primitives';
import { callApi, createTeam, postWebhook } from './stack-client';

test(
  'acceptance check 4: an alert with a 1-minute target is at level 2 after 70 s, on the real clock and schedule',
  async () => {
    const team = await createTeam({ memberCount: 2, onDutyCount: 1 });
    await callApi(team, 'PUT', '/escalation-policy', {
      levels: [
        { level: 1, targetMinutes: 1, channels: ['push'] },
        { level: 2, targetMinutes: 5, channels: ['push'] },
      ],
    });
    const alertId = await postWebhook(team, { title: 'Pump 4 stopped' });

    await sleep(70 * SECOND_MS);

    expect(await callApi(team, 'GET', `/alerts/${alertId}`)).toMatchObject({ escalationLevel: 2 });
    expect(await callApi(team, 'GET', `/alerts/${alertId}/audit`)).toMatchObject({
      items: expect.arrayContaining([expect.objectContaining({ action: 'escalated', level: 2 })]),
    });
  },
  3 * MINUTE_MS,
);
