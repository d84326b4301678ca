import { parsePhoneNumber } from '@/functions/src/services/accounts/parse-phone-number';

test.each([
  ['+491713920001', null],
  ['+49 171 392 0001', 'US'],
  ['+49 (0)171 392-0001', null],
  ['0049 171 3920001', null],
  ['0049 171 3920001', 'US'],
  ['011 49 171 3920001', 'US'],
  ['0171/392 00 01', 'DE'],
  ['491713920001', 'DE'],
  ['tel:+49.171.392.0001', null],
  ['\u202a+49\u00a0171\u20113920001\u202c', null],
  ['＋４９１７１３９２０００１', null],
])('resolves %j in region %s to E.164', async (input, region) => {
  expect(await parsePhoneNumber(input, region)).toEqual({ status: 'parsed', phone: '+491713920001' });
});

test.each([null, 'US', 'ZZ'])(
  'asks for the country code of a national number that region %s cannot resolve',
  async (region) => {
    expect(await parsePhoneNumber('0171 3920001', region)).toEqual({
      status: 'invalid',
      message: 'Start with your country code, such as +44 or +1',
    });
  },
);

test('refuses an international number with missing digits', async () => {
  expect(await parsePhoneNumber('+49 171 39')).toEqual({
    status: 'invalid',
    message: "This number doesn't exist. Check its digits",
  });
});

test('refuses an extension instead of dropping it', async () => {
  expect(await parsePhoneNumber('+1 213 373 4253 ext. 12')).toEqual({
    status: 'invalid',
    message: "A number with an extension can't receive texts",
  });
});
