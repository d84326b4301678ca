import { readFileSync } from 'node:fs';
import { hostname } from 'node:os';
import { z } from 'zod';

const pemFileSchema = z.string().transform((filePath, context) => {
  try {
    return readFileSync(filePath);
  } catch (error) {
    context.addIssue(`cannot read ${filePath}: ${String(error)}`);
    return z.NEVER;
  }
});

const environmentSchema = z
  .object({
    API_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, '')),
    MAIL_RELAY_SECRET: z.string().min(16),
    SMTP_HOST: z.string().default('0.0.0.0'),
    SMTP_PORT: z.coerce.number().int().min(0).max(65_535).default(25),
    SMTP_NAME: z.string().default(hostname),
    SMTP_MAX_CLIENTS: z.coerce.number().int().min(1).default(50),
    SMTP_TLS: z.enum(['starttls', 'required', 'implicit', 'off']).default('starttls'),
    SMTP_TLS_CERT_FILE: pemFileSchema.optional(),
    SMTP_TLS_KEY_FILE: pemFileSchema.optional(),
  })
  // Without its own certificate, smtp-server would use a bundled one whose key is public.
  .refine(
    (environment) =>
      environment.SMTP_TLS === 'off' || (environment.SMTP_TLS_CERT_FILE && environment.SMTP_TLS_KEY_FILE),
    'SMTP_TLS_CERT_FILE and SMTP_TLS_KEY_FILE are required unless SMTP_TLS=off',
  );

export type RelayConfig = z.output<typeof environmentSchema>;

/** Throws an error that names every missing or invalid variable. An empty variable counts as unset. */
export function parseRelayConfig(environment: Record<string, string | undefined>): RelayConfig {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (!result.success) throw new Error(`Invalid relay configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}
