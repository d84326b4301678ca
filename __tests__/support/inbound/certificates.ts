import { randomUUID } from 'node:crypto';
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
