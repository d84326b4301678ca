const MP3_FRAME_BYTES = 417;

/** Returns silent MPEG-1 Layer III frames (128 kbit/s, 44.1 kHz), cut to `byteCount`. */
export function createMp3Bytes(byteCount = 10 * MP3_FRAME_BYTES) {
  const frame = Buffer.concat([Buffer.from('fffb9064', 'hex')], MP3_FRAME_BYTES);
  return Buffer.alloc(byteCount, frame);
}

/** Returns a JPEG signature followed by `content`, which makes the file distinct. */
export function createJpegBytes(content = 'photo') {
  return Buffer.concat([Buffer.from('ffd8ffe0', 'hex'), Buffer.from(content)]);
}
