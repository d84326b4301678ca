/** Returns an MPEG Layer III frame header followed by varying bytes, so that a wrong byte range cannot match. */
export function createMp3Bytes(byteCount = 4096) {
  const bytes = Buffer.alloc(
    byteCount,
    Uint8Array.from({ length: 251 }, (_, index) => index),
  );
  bytes.write('fffb9064', 'hex');
  return bytes;
}

/** Returns a JPEG signature followed by `content`, which makes the file distinct. */
export function createJpegBytes(content = 'photo') {
  return Buffer.concat([Buffer.from('ffd8ffe0', 'hex'), Buffer.from(content)]);
}
