import { createAlexaPayload, createIntentRequest, signAlexaRequest } from '@/__tests__/support/inbound/alexa-fixtures';
import { createCertificate, type TestCertificate } from '@/__tests__/support/inbound/certificates';
import { parseAlexaRequest } from '@/functions/src/inbound/alexa/parse-alexa';
import { type AlexaRequest, verifyAlexaRequest } from '@/functions/src/inbound/alexa/verify-alexa';

const NOW = new Date('2027-02-01T12:00:00Z');
const hostname = 'echo-api.amazon.com';

describe('parseAlexaRequest', () => {
  const parseRequest = (request: object) => parseAlexaRequest(createAlexaPayload(request));

  test('takes the title from its slot and the severity from the intent', () => {
    const command = parseRequest({
      ...createIntentRequest('RaiseCriticalAlertIntent', { title: 'line two stopped' }),
      requestId: 'r1',
    });

    expect(command).toMatchObject({
      event: { title: 'Line two stopped', severity: 'critical', redeliveryKey: 'alexa:r1' },
    });
  });

  test('joins the slots of a custom intent', () => {
    const command = parseRequest(
      createIntentRequest('Report', { machine: 'press four', fault: 'jammed', severity: 'low' }),
    );

    expect(command).toMatchObject({ event: { title: 'Press four jammed', severity: 'info' } });
  });

  test.each([
    ['a launch', { type: 'LaunchRequest' }, 'prompt'],
    ['an empty slot', createIntentRequest('RaiseAlertIntent', { title: undefined }), 'prompt'],
    ['help', createIntentRequest('AMAZON.HelpIntent'), 'prompt'],
    ['cancel', createIntentRequest('AMAZON.CancelIntent'), 'stop'],
    ['the end of a session', { type: 'SessionEndedRequest' }, 'ignore'],
  ])('raises no alert for %s', (_, request, type) => {
    expect(parseRequest(request)).toEqual({ type });
  });
});

describe('verifyAlexaRequest', () => {
  const payload = createAlexaPayload({ type: 'LaunchRequest' }, NOW);
  let root: TestCertificate;
  let intermediate: TestCertificate;
  let signer: TestCertificate;

  beforeAll(async () => {
    root = await createCertificate();
    intermediate = await createCertificate({ issuer: root });
    signer = await createCertificate({ issuer: intermediate, hostname });
  });

  function verifyRequest(request: AlexaRequest, chain = [signer, intermediate], now = NOW) {
    const loadCertificateChain = async () => chain.map(({ pem }) => pem).join('\n');
    return verifyAlexaRequest(request, { loadCertificateChain, rootCertificates: [root.pem] }, now);
  }

  test.each([
    [150, 'valid'],
    [151, 'invalid_timestamp'],
    [-151, 'invalid_timestamp'],
  ])('finds a request aged %d s %s', async (ageSeconds, expected) => {
    const now = new Date(NOW.getTime() + ageSeconds * 1000);

    expect(await verifyRequest(signAlexaRequest(payload, signer), undefined, now)).toBe(expected);
  });

  test('refuses a changed body', async () => {
    expect(await verifyRequest({ ...signAlexaRequest(payload, signer), body: Buffer.from('{}') })).toBe(
      'invalid_signature',
    );
  });

  test.each([
    ['has expired', () => ({ issuer: intermediate, hostname, notAfter: new Date('2026-01-01') })],
    ['names another host', () => ({ issuer: intermediate, hostname: 'other.example' })],
    ['is self-signed', () => ({ hostname })],
    ['was issued by a certificate that is no authority', () => ({ issuer: signer, hostname })],
  ])('refuses a certificate that %s', async (_, getOptions) => {
    const options: Parameters<typeof createCertificate>[0] = getOptions();
    const certificate = await createCertificate(options);
    const chain = [certificate, options.issuer ?? certificate, intermediate];

    expect(await verifyRequest(signAlexaRequest(payload, certificate), chain)).toBe('invalid_certificate');
  });

  test.each([
    'http://s3.amazonaws.com/echo.api/chain.pem',
    'https://other.example/echo.api/chain.pem',
    'https://s3.amazonaws.com/echo.api/../other/chain.pem',
    'https://s3.amazonaws.com:563/echo.api/chain.pem',
  ])('does not load a certificate from %s', async (signaturecertchainurl) => {
    const request = signAlexaRequest(payload, signer);
    const loadCertificateChain = jest.fn();

    const result = await verifyAlexaRequest(
      { ...request, headers: { ...request.headers, signaturecertchainurl } },
      { loadCertificateChain },
      NOW,
    );

    expect(result).toBe('invalid_certificate');
    expect(loadCertificateChain).not.toHaveBeenCalled();
  });
});
