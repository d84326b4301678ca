import { createTransport } from 'nodemailer';
import { z } from 'zod';

const smtpErrorSchema = z.object({ responseCode: z.number(), command: z.string(), response: z.string() });

export interface SmtpOptions {
  secure?: boolean;
  requireTLS?: boolean;
  ignoreTLS?: boolean;
  tls?: { ca: string; servername: string };
  /** Sent as the SIZE parameter of MAIL FROM. */
  declaredSizeBytes?: number;
}

/** Sends `raw` to a relay on loopback. Resolves with the final reply, and for a refusal with the refused command. */
export async function sendMail(
  { port }: { port: number },
  to: string | string[],
  raw: Buffer,
  { declaredSizeBytes, ...options }: SmtpOptions = {},
): Promise<{ responseCode: number; command?: string; response: string }> {
  const transport = createTransport({ host: '127.0.0.1', port, ...options });
  const envelope = { from: 'chiller@factory.example', to, size: declaredSizeBytes };
  try {
    const { response } = await transport.sendMail({ envelope, raw });
    return { responseCode: Number.parseInt(response, 10), response };
  } catch (error) {
    const refusal = smtpErrorSchema.safeParse(error);
    if (!refusal.success) throw error;
    return refusal.data;
  }
}
