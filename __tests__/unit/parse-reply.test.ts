import { parseKeyPress, parseSenderNumber, parseTextReply } from '@/functions/src/services/replies/parse-reply';

test.each([
  '123456',
  ' 123456.\n',
  '123 456',
  '#123-456',
  '１２３４５６',
  'ACK 123456',
  'ok123456 👍',
  'Reply 123456',
  '123456, I’m on my way',
  '123456\n\nSent from my phone',
])('reads %j as an acknowledgement', (text) => {
  expect(parseTextReply(text)).toEqual({ action: 'acknowledge', replyCode: '123456' });
});

test.each(['CLOSE 123456', 'Close: 123456', 'close123456', '123456\nclosed', 'please resolve 123 456'])(
  'reads %j as a close',
  (text) => {
    expect(parseTextReply(text)).toEqual({ action: 'close', replyCode: '123456' });
  },
);

test.each([
  '',
  'ok',
  '12345',
  '1234567',
  '123456 654321',
  '123456?',
  'close 123456?',
  '123456 👎',
  '❌ 123456',
  "don't close 123456",
  "Can't take 123456, I'm driving",
  'Liked “Reply 123456 to acknowledge, or CLOSE 123456 to close”',
  '👍 to “Reply 123456 to acknowledge, or CLOSE 123456 to close”',
])('reads %j as no command', (text) => {
  expect(parseTextReply(text)).toBeNull();
});

test.each([
  ['1', 'acknowledge'],
  ['11#', 'acknowledge'],
  ['2', 'close'],
  ['', null],
  ['9', null],
  ['12', null],
])('reads the keys %j as %s', (digits, action) => {
  expect(parseKeyPress(digits)).toBe(action);
});

test.each(['+4915112345678', '4915112345678', ' 4915112345678', '004915112345678', 'tel:+49 151 1234-5678'])(
  'reads the sender %j in E.164',
  (sender) => {
    expect(parseSenderNumber(sender)).toBe('+4915112345678');
  },
);
