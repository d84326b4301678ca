import type { Media } from '@/domain/media';

export type MediaType = Pick<Media, 'kind' | 'mime'>;

const SIGNATURE_BYTE_COUNT = 4096;

/** Each pattern matches the start of a file in hexadecimal. */
const SIGNATURES: [RegExp, MediaType][] = [
  [/^ffd8ff/, { kind: 'image', mime: 'image/jpeg' }],
  [/^89504e470d0a1a0a/, { kind: 'image', mime: 'image/png' }],
  [/^52494646.{8}57454250/, { kind: 'image', mime: 'image/webp' }],
  // An ID3v2 tag, or the header of an MPEG Layer III frame after optional zero padding.
  [/^(4944330[234]|(00)*ff(f[23ab]|e[23]))/, { kind: 'audio', mime: 'audio/mpeg' }],
];

/** Decides by content, since a declared type or file name can be wrong. Returns null for any other format. */
export function detectMediaType(bytes: Uint8Array): MediaType | null {
  const header = Buffer.from(bytes.subarray(0, SIGNATURE_BYTE_COUNT)).toString('hex');
  return SIGNATURES.find(([signature]) => signature.test(header))?.[1] ?? null;
}
