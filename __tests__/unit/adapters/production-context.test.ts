import { createMockLogger } from '@/__tests__/support/gateways/mock-logger';
import { createProductionContext } from '@/functions/src/production/create-production-context';

const environment = { API_URL: 'https://api.example.com/v1', INBOUND_MAIL_DOMAIN: 'alerts.example.com' };
const { senders, objectStore } = createProductionContext(environment, createMockLogger());

test('marks every adapter without configuration as unconfigured', () => {
  expect([...Object.values(senders), objectStore]).toMatchObject(Array(5).fill({ isConfigured: false }));
});

test('fails a send on a channel without configuration', async () => {
  const result = await senders.sms.send({ teamId: 't1', userId: 'u1', alertId: null, to: '+15555550100', text: 'Hi' });

  expect(result).toEqual({ status: 'failed', failure: 'not_configured' });
});
