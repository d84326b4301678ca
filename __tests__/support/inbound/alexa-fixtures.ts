import { KeyObject, randomUUID, sign } from 'node:crypto';
import type { TestCertificate } from './certificates';

export function createAlexaPayload(request: object, now = new Date()) {
  return {
    version: '1.0',
    context: { System: { apiAccessToken: 'skill-access-token' } },
    request: { requestId: `amzn1.echo-api.request.${randomUUID()}`, timestamp: now.toISOString(), ...request },
  };
}

export function createIntentRequest(name: string, slotValues: Record<string, string | undefined> = {}) {
  const slots = Object.entries(slotValues).map(([slotName, value]) => [slotName, { name: slotName, value }]);
  return { type: 'IntentRequest', intent: { name, slots: Object.fromEntries(slots) } };
}

/** The URL is only passed to the test's certificate loader, and is never fetched. */
export function signAlexaRequest(payload: object, certificate: TestCertificate) {
  const body = Buffer.from(JSON.stringify(payload));
  const headers = {
    'signature-256': sign('sha256', body, KeyObject.from(certificate.privateKey)).toString('base64'),
    signaturecertchainurl: 'https://s3.amazonaws.com/echo.api/test-chain.pem',
  };
  return { body, payload, headers };
}
