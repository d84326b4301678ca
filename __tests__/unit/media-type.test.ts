import { detectMediaType } from '@/functions/src/services/media/media-type';

test.each([
  ['a JPEG', '\xff\xd8\xff\xe1', 'image/jpeg'],
  ['a PNG', '\x89PNG\r\n\x1a\n', 'image/png'],
  ['a WebP', 'RIFF\x24\0\0\0WEBPVP8 ', 'image/webp'],
  ['an mp3 with a tag', 'ID3\x04\0\0', 'audio/mpeg'],
  ['an mp3 without a tag', '\xff\xfb\x90\x64', 'audio/mpeg'],
  ['an mp3 at a telephone sample rate, after padding', '\0\0\xff\xe3\x18\xc4', 'audio/mpeg'],
])('detects %s', (_, header, mime) => {
  expect(detectMediaType(Buffer.from(header, 'latin1'))?.mime).toBe(mime);
});

test.each([
  ['an empty file', ''],
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg"/>'],
  ['a WAV', 'RIFF\x24\0\0\0WAVEfmt '],
  ['AAC audio', '\xff\xf1\x50\x80'],
  ['UTF-16 text', '\xff\xfeH\0i\0'],
  ['text that starts like a tag', 'ID3 is a tag format'],
])('refuses %s', (_, header) => {
  expect(detectMediaType(Buffer.from(header, 'latin1'))).toBeNull();
});
