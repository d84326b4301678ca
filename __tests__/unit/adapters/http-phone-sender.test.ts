import { type GatewayReply, type HttpGateway, startHttpGateway } from '@/__tests__/support/gateways/http-gateway';
import { createMockLogger } from '@/__tests__/support/gateways/mock-logger';
import { createHttpPhoneSender, type PhoneGatewayConfig } from '@/functions/src/adapters/http-phone-sender';

const TO = '+4915112345678';
const SPECIAL_TEXT = 'Tank "B" \\ 100% &to=+1 {{to}} $& <hot>\n🔥';
const JSON_TEMPLATE = '{"to": "{{to}}", "text": "{{text}}"}';

let gateway: HttpGateway;
let reply: GatewayReply;

beforeEach(async () => {
  reply = { status: 202 };
  gateway = await startHttpGateway(() => reply);
});
afterEach(() => gateway.close());

function sendText(config: Partial<PhoneGatewayConfig> = {}, text = SPECIAL_TEXT) {
  const defaults = { url: gateway.url, headers: {}, bodyTemplate: JSON_TEMPLATE };
  const sender = createHttpPhoneSender('sms', { ...defaults, ...config }, createMockLogger());
  return sender.send({ teamId: 't1', userId: 'u1', alertId: 'a1', to: TO, text });
}

const getFormFields = () => Object.fromEntries(new URLSearchParams(gateway.requests[0]?.body));

test('reports a 2xx response as sent', async () => {
  expect(await sendText()).toEqual({ status: 'sent' });
});

test('keeps the text as text in a JSON template', async () => {
  await sendText();

  expect(JSON.parse(gateway.requests[0]?.body ?? '')).toEqual({ to: TO, text: SPECIAL_TEXT });
});

test('keeps the text as text in a form template', async () => {
  await sendText({ bodyTemplate: 'to={{to}}&text={{text}}' });

  expect(getFormFields()).toEqual({ to: TO, text: SPECIAL_TEXT });
});

test('keeps the text as text in XML inside a template', async () => {
  await sendText({ bodyTemplate: 'to={{to}}&xml=<Say>{{textXml}}</Say>' }, '</Say><Dial> & co');

  expect(getFormFields().xml).toBe('<Say>&#60;/Say&#62;&#60;Dial&#62; &#38; co</Say>');
});

test('fills in the number without a plus sign, and the reference of the call', async () => {
  await sendText({ bodyTemplate: 'to={{toDigits}}&text={{text}}&reference={{reference}}' });

  expect(getFormFields()).toMatchObject({ to: '4915112345678', reference: 'u1.a1' });
});

test.each([
  [JSON_TEMPLATE, 'application/json'],
  ['to={{to}}&text={{text}}', 'application/x-www-form-urlencoded'],
])('labels the template %s as %s', async (bodyTemplate, contentType) => {
  await sendText({ bodyTemplate });

  expect(gateway.requests[0]?.headers['content-type']).toBe(contentType);
});

test('sends the configured headers, which may replace the content type', async () => {
  const headers = { 'x-api-key': 'key', 'content-type': 'application/json; charset=utf-8' };

  await sendText({ headers });

  expect(gateway.requests[0]?.headers).toMatchObject(headers);
});

test.each([
  [400, 'rejected'],
  [401, 'rejected'],
  [429, 'gateway_error'],
  [503, 'gateway_error'],
])('reports status %i as %s', async (status, failure) => {
  reply = { status };

  expect(await sendText()).toEqual({ status: 'failed', failure });
});

test('reports a redirect as rejected', async () => {
  reply = { status: 302, headers: { Location: '/login' } };

  expect(await sendText()).toEqual({ status: 'failed', failure: 'rejected' });
});

test('reports a gateway that does not answer as a timeout', async () => {
  reply = null;

  expect(await sendText({ timeoutMs: 50 })).toEqual({ status: 'failed', failure: 'gateway_timeout' });
});

test('reports a refused connection as a gateway error', async () => {
  await gateway.close();

  expect(await sendText()).toEqual({ status: 'failed', failure: 'gateway_error' });
});
