// The binary formats of https://www.w3.org/TR/webauthn-3/ that `FakePasskeyClient` needs for ES256 keys.

type Bytes = Uint8Array<ArrayBuffer>;

const COORDINATE_BYTES = 32;

export function concatBytes(...parts: ArrayLike<number>[]): Bytes {
  return new Uint8Array(parts.flatMap((part) => Array.from(part)));
}

export function encodeText(text: string): Bytes {
  return concatBytes(new TextEncoder().encode(text));
}

export function encodeBase64Url(bytes: Bytes): string {
  const base64 = btoa(String.fromCharCode(...bytes));
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

export async function hashBytes(bytes: Bytes): Promise<Bytes> {
  return new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
}

/** For 24 to 255 bytes. */
const encodeCborBytes = (bytes: Bytes) => concatBytes([0x58, bytes.length], bytes);
/** For fewer than 24 ASCII characters. */
const encodeCborText = (text: string) => concatBytes([0x60 + text.length], encodeText(text));

/** Encodes an uncompressed P-256 point as the CBOR map {kty: EC2, alg: ES256, crv: P-256, x, y}. */
export function encodeCoseKey(point: Bytes): Bytes {
  const x = point.slice(1, 1 + COORDINATE_BYTES);
  const y = point.slice(1 + COORDINATE_BYTES);
  return concatBytes([0xa5, 0x01, 0x02, 0x03, 0x26, 0x20, 0x01, 0x21], encodeCborBytes(x), [0x22], encodeCborBytes(y));
}

/** Encodes the CBOR map {fmt: format, attStmt: {}, authData}. */
export function encodeAttestationObject(format: string, authenticatorData: Bytes): Bytes {
  return concatBytes(
    [0xa3],
    concatBytes(encodeCborText('fmt'), encodeCborText(format)),
    concatBytes(encodeCborText('attStmt'), [0xa0]),
    concatBytes(encodeCborText('authData'), encodeCborBytes(authenticatorData)),
  );
}

function encodeDerInteger(bytes: Bytes): Bytes {
  const digits = bytes.slice(bytes.findIndex((byte) => byte !== 0));
  const signPadding = (digits[0] ?? 0) >= 0x80 ? [0] : [];
  return concatBytes([0x02, signPadding.length + digits.length], signPadding, digits);
}

/** Converts Web Crypto's r ‖ s to the ASN.1 sequence that WebAuthn uses. */
export function encodeDerSignature(signature: Bytes): Bytes {
  const r = encodeDerInteger(signature.slice(0, COORDINATE_BYTES));
  const s = encodeDerInteger(signature.slice(COORDINATE_BYTES));
  return concatBytes([0x30, r.length + s.length], r, s);
}
