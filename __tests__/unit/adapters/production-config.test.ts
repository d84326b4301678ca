import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { parseProductionConfig, parseSecrets } from '@/functions/src/production/production-config';

const REQUIRED = { API_URL: 'https://api.example.com/v1', INBOUND_MAIL_DOMAIN: 'alerts.example.com' };
const SMS = { SMS_GATEWAY_URL: 'https://sms.example.com', SMS_GATEWAY_BODY: 'to={{to}}&text={{text}}' };

test('leaves a gateway unconfigured when its variables are absent or empty', () => {
  const config = parseProductionConfig({ ...REQUIRED, SMS_GATEWAY_URL: '', GATEWAY_CALLBACK_SECRET: '' });

  expect(config).toMatchObject({ push: null, sms: null, voice: null, mail: null, s3: null });
  expect(config.server).toMatchObject({ gatewayCallbackSecret: null, passkeys: null });
});

test('configures every gateway from the example file and its secrets', () => {
  const example = parseEnv(readFileSync('functions/.env.example', 'utf8'));
  const secrets = { MAIL_SERVER_URL: 'smtps://mail.example.com', S3_ACCESS_KEY_ID: 'id', S3_SECRET_ACCESS_KEY: 'key' };

  expect(Object.values(parseProductionConfig({ ...example, ...secrets }))).not.toContain(null);
});

test('accepts an API URL with a trailing slash', () => {
  const config = parseProductionConfig({ ...REQUIRED, API_URL: 'https://api.example.com/v1/' });

  expect(config.server.apiUrl).toBe('https://api.example.com/v1');
});

test('names every missing variable at once', () => {
  expect(() => parseProductionConfig({})).toThrow('API_URL is required; INBOUND_MAIL_DOMAIN is required');
});

test.each([
  [{ API_URL: 'https://api.example.com' }, 'API_URL must end in /v1'],
  [{ API_URL: 'api.example.com/v1' }, 'API_URL must be an http or https URL'],
  [{ MAIL_RELAY_SECRET: 'short' }, 'MAIL_RELAY_SECRET must have at least 16 characters'],
  [{ PUSH_GATEWAY_URL: 'https://push.example.com' }, 'IOS_BUNDLE_ID is required with PUSH_GATEWAY_URL'],
  [{ ...SMS, SMS_GATEWAY_URL: 'https://user:key@sms.example.com' }, 'SMS_GATEWAY_URL must not contain credentials'],
  [{ ...SMS, SMS_GATEWAY_HEADERS: 'Authorization: key' }, 'SMS_GATEWAY_HEADERS must be a JSON object'],
  [{ ...SMS, SMS_GATEWAY_BODY: 'to={{number}}' }, 'SMS_GATEWAY_BODY has the unknown placeholder {{number}}'],
  [{ ...SMS, SMS_GATEWAY_BODY: 'to={{to}}' }, 'SMS_GATEWAY_BODY must contain {{text}}'],
  [{ ...SMS, SMS_GATEWAY_BODY: '{"to": {{to}}, "text": {{text}}}' }, 'SMS_GATEWAY_BODY must be valid JSON'],
])('refuses %j', (variables, message) => {
  expect(() => parseProductionConfig({ ...REQUIRED, ...variables })).toThrow(message);
});

test('refuses malformed secrets without quoting them', () => {
  expect(() => parseSecrets('{"KEY": hunter2}')).toThrow(/^[^"]*SERVER_SECRETS must be a JSON object$/);
});
