type PhoneNumberResult = { status: 'parsed'; phone: string } | { status: 'invalid'; message: string };

const INTERNATIONAL_PREFIX_PATTERN = /^\D*00/;

/** Resolves with the number in E.164. `region` is the country of a number that has no country code. */
export async function parsePhoneNumber(input: string, region?: string | null): Promise<PhoneNumberResult> {
  // Loaded on demand, to keep the numbering plans out of the webhook's cold start.
  const { isSupportedCountry, parsePhoneNumberFromString } = await import('libphonenumber-js/max');
  const text = input.normalize('NFKC').replace(/\p{Cf}/gu, '');
  const internationalText = text.replace(INTERNATIONAL_PREFIX_PATTERN, '+');
  const country = region && isSupportedCountry(region) ? region : undefined;
  const withPlusSign = parsePhoneNumberFromString(`+${text}`);
  const candidates = [
    parsePhoneNumberFromString(text, country),
    parsePhoneNumberFromString(internationalText),
    country && withPlusSign?.country === country ? withPlusSign : undefined,
  ].filter((candidate) => candidate?.isValid());
  // A country code without its plus sign can also be read as a landline's area code, as 491… can in Germany.
  const phoneNumber = candidates.find((candidate) => candidate?.getType() === 'MOBILE') ?? candidates[0];

  if (phoneNumber?.ext) return { status: 'invalid', message: "A number with an extension can't receive texts" };
  if (phoneNumber) return { status: 'parsed', phone: phoneNumber.number };
  const message = internationalText.includes('+')
    ? "This number doesn't exist. Check its digits"
    : 'Start with your country code, such as +44 or +1';
  return { status: 'invalid', message };
}
