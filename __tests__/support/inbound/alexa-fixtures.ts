import { KeyObject, randomUUID, sign } from 'node:crypto';
import { BasicConstraintsExtension, SubjectAlternativeNameExtension, X509CertificateGenerator } from '@peculiar/x509';

const KEY_ALGORITHM = {
  name: 'RSASSA-PKCS1-v1_5',
  hash: 'SHA-256',
  modulusLength: 2048,
  publicExponent: new Uint8Array([1, 0, 1]),
};

export interface TestCertificate {
  name: string;
  pem: string;
  privateKey: CryptoKey;
}

interface CertificateOptions {
  /** Absent for a self-signed certificate. */
  issuer?: TestCertificate;
  /** Absent for a certificate authority. */
  hostname?: string;
  notAfter?: Date;
}

export async function createCertificate(options: CertificateOptions = {}): Promise<TestCertificate> {
  const { issuer, hostname, notAfter = new Date('2099-01-01') } = options;
  const name = `CN=${randomUUID()}`;
  const { publicKey, privateKey } = await crypto.subtle.generateKey(KEY_ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: name,
    issuer: issuer?.name ?? name,
    notBefore: new Date('2000-01-01'),
    notAfter,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: KEY_ALGORITHM,
    extensions: [
      new BasicConstraintsExtension(hostname === undefined),
      ...(hostname ? [new SubjectAlternativeNameExtension([{ type: 'dns', value: hostname }])] : []),
    ],
  });
  return { name, pem: certificate.toString(), privateKey };
}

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
