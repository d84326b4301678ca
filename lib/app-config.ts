import { z } from 'zod';

const httpsUrlSchema = z.url({ protocol: /^https$/, error: 'Expected an https URL' });
const requiredTextSchema = z.string('Expected a value').trim().min(1, 'Expected a value');

const environmentSchema = z.object({
  EXPO_PUBLIC_API_URL: httpsUrlSchema
    .transform((url) => url.replace(/\/+$/, ''))
    .refine((url) => url.endsWith('/v1'), 'Expected a URL that ends in /v1'),
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredTextSchema,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredTextSchema,
  EXPO_PUBLIC_CHECKOUT_URL: z.preprocess((url) => url || null, httpsUrlSchema.nullable()),
});

/** Throws an error that names each missing or invalid variable. */
export function parseAppConfig(environment: Record<keyof typeof environmentSchema.shape, string | undefined>) {
  const { data, error } = environmentSchema.safeParse(environment);
  if (!data) throw new Error(`Invalid app configuration:\n${z.prettifyError(error)}`);
  return {
    apiUrl: data.EXPO_PUBLIC_API_URL,
    checkoutUrl: data.EXPO_PUBLIC_CHECKOUT_URL,
    firebase: { apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY, projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID },
  };
}
