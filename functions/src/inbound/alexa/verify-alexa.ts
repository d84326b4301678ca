import { verify, X509Certificate } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { rootCertificates } from 'node:tls';
import { getText } from '@/domain/json-fields';
import { SECOND_MS } from '@/domain/primitives';
import type { Network } from '../../context';

const TIMESTAMP_TOLERANCE_MS = 150 * SECOND_MS;
const SIGNING_HOST = 'echo-api.amazon.com';
const CERTIFICATE_URL_PREFIX = 'https://s3.amazonaws.com/echo.api/';
const PEM_CERTIFICATE = /-----BEGIN CERTIFICATE-----[^-]+-----END CERTIFICATE-----/g;

export interface AlexaRequest {
  body: Uint8Array;
  payload: unknown;
  headers: IncomingHttpHeaders;
}

export type AlexaVerification = 'valid' | 'invalid_timestamp' | 'invalid_certificate' | 'invalid_signature';

/** Parsing normalizes the letter case of the host, the default port and `..` segments. */
function parseCertificateUrl(text: string): string | undefined {
  const url = URL.canParse(text) ? new URL(text).href : undefined;
  return url?.startsWith(CERTIFICATE_URL_PREFIX) ? url : undefined;
}

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

/** `chain` starts at the signing certificate. It may go on past a trusted root, when that root is cross-signed. */
function isTrustedChain(chain: X509Certificate[], roots: X509Certificate[], now: Date): boolean {
  const [certificate, issuer] = chain;
  if (!certificate || now < new Date(certificate.validFrom) || now > new Date(certificate.validTo)) return false;
  if (roots.some((root) => isIssuedBy(certificate, root))) return true;
  return issuer !== undefined && isIssuedBy(certificate, issuer) && isTrustedChain(chain.slice(1), roots, now);
}

/**
 * Applies the checks that Amazon requires of a skill's web service. Amazon's own adapter does the same, but takes
 * neither a certificate loader nor a clock. Rejects when the certificate chain cannot be downloaded.
 */
export async function verifyAlexaRequest(
  { body, payload, headers }: AlexaRequest,
  network: Pick<Network, 'loadCertificateChain' | 'rootCertificates'>,
  now: Date,
): Promise<AlexaVerification> {
  const ageMs = now.getTime() - Date.parse(getText(payload, 'request', 'timestamp') ?? '');
  if (Number.isNaN(ageMs) || Math.abs(ageMs) > TIMESTAMP_TOLERANCE_MS) return 'invalid_timestamp';
  const signature = getText(headers, 'signature-256');
  if (signature === undefined) return 'invalid_signature';
  const certificateUrl = parseCertificateUrl(getText(headers, 'signaturecertchainurl') ?? '');
  if (certificateUrl === undefined) return 'invalid_certificate';

  const toCertificate = (pem: string) => new X509Certificate(pem);
  const chain = ((await network.loadCertificateChain(certificateUrl)).match(PEM_CERTIFICATE) ?? []).map(toCertificate);
  const roots = (network.rootCertificates ?? rootCertificates).map(toCertificate);
  const [signingCertificate] = chain;
  if (!signingCertificate?.checkHost(SIGNING_HOST, { subject: 'never', wildcards: false }))
    return 'invalid_certificate';
  if (!isTrustedChain(chain, roots, now)) return 'invalid_certificate';

  const isSigned = verify('sha256', body, signingCertificate.publicKey, Buffer.from(signature, 'base64'));
  return isSigned ? 'valid' : 'invalid_signature';
}
