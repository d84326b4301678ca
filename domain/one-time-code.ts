import { z } from 'zod';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

const STANDALONE_CODE_PATTERN = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

/** Finds the code in typed or pasted text: with spaces or dashes, in full-width digits, or inside the whole message. */
export function extractCode(text: string): string | null {
  const normalizedText = text.normalize('NFKC');
  const digits = normalizedText.replace(/\D/g, '');
  return digits.length === CODE_LENGTH ? digits : (STANDALONE_CODE_PATTERN.exec(normalizedText)?.[0] ?? null);
}

export const codeFormSchema = z.object({
  code: z
    .string()
    .max(1000)
    .transform(extractCode)
    .pipe(z.string(`Enter the ${CODE_LENGTH}-digit code`)),
});

export const codeRequestResultSchema = z.object({
  /** The normalised email address, or the phone number in E.164. */
  address: z.string(),
  resendAfterSeconds: z.int(),
});
export type CodeRequestResult = z.infer<typeof codeRequestResultSchema>;
