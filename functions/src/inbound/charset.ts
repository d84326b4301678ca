import { isUtf8 } from 'node:buffer';

const DEFAULT_CHARSET = 'windows-1252';
const C1_CONTROL_CHARACTER = /[\u0080-\u009f]/g;
const CHARSET_PARAMETER = /;\s*charset="?([\w-]+)/i;

/**
 * Node 20's TextDecoder reads windows-1252 as Latin-1 unless it is streaming, which leaves control characters in
 * place of the euro sign, dashes and curly quotes.
 */
export function restoreWindows1252Characters(text: string): string {
  const decoder = new TextDecoder(DEFAULT_CHARSET);
  return text.replace(C1_CONTROL_CHARACTER, (character) =>
    decoder.decode(Buffer.from(character, 'latin1'), { stream: true }),
  );
}

/** Returns undefined when `charset` is unknown, or when `bytes` are not valid in it. */
function decodeStrictly(bytes: Uint8Array, charset: string): string | undefined {
  try {
    return new TextDecoder(charset, { fatal: true }).decode(bytes);
  } catch {
    return undefined;
  }
}

/**
 * Windows PowerShell and PLC gateways send their code page, or UTF-16 with a BOM, without declaring it. The charset
 * of `contentType` therefore applies only to bytes that are not UTF-8.
 */
export function decodeText(bytes: Uint8Array, contentType: string): string {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) return new TextDecoder('utf-16le').decode(bytes);
  if (isUtf8(bytes)) return new TextDecoder().decode(bytes);
  const charset = CHARSET_PARAMETER.exec(contentType)?.[1] ?? DEFAULT_CHARSET;
  return restoreWindows1252Characters(decodeStrictly(bytes, charset) ?? new TextDecoder(DEFAULT_CHARSET).decode(bytes));
}
