import { parseRelayConfig } from '@/smtp-relay/src/relay-config';

const environment = {
  API_URL: 'https://mail.example/v1/',
  MAIL_RELAY_SECRET: 'a-secret-of-some-length',
  SMTP_TLS: 'off',
};

test('applies the defaults, also to empty variables', () => {
  expect(parseRelayConfig({ ...environment, SMTP_PORT: '' })).toMatchObject({
    API_URL: 'https://mail.example/v1',
    SMTP_PORT: 25,
  });
});

test.each([
  ['API_URL', { API_URL: undefined }],
  ['MAIL_RELAY_SECRET', { MAIL_RELAY_SECRET: 'short' }],
  ['SMTP_PORT', { SMTP_PORT: 'smtp' }],
  ['SMTP_TLS_CERT_FILE', { SMTP_TLS: undefined }],
  ['SMTP_TLS_KEY_FILE', { SMTP_TLS_KEY_FILE: '/nonexistent/key.pem' }],
])('names %s when it is missing or invalid', (name, variables) => {
  expect(() => parseRelayConfig({ ...environment, ...variables })).toThrow(name);
});
