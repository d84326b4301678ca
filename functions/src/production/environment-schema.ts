import { z } from 'zod';
import { findBodyTemplateError } from '../adapters/body-template';

const MIN_SECRET_LENGTH = 16;

const textSchema = z
  .string({ error: ({ input }) => (input === undefined ? 'is required' : 'must be a string') })
  .trim();

const httpUrlSchema = textSchema
  .pipe(z.url({ protocol: /^https?$/, error: 'must be an http or https URL', abort: true }))
  .refine((url) => !URL.canParse(url) || !new URL(url).username, 'must not contain credentials; use a header');

const hostNameSchema = textSchema.toLowerCase().pipe(z.hostname('must be a domain name, such as alerts.example.com'));

const secretSchema = textSchema.min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`);

const headersSchema = z.record(
  z.string().regex(/^[\w-]+$/),
  textSchema.regex(/^[ -~]*$/, 'must be one line of ASCII'),
  'must be a JSON object of header names and values, in SERVER_SECRETS',
);

const bodyTemplateSchema = textSchema.superRefine((template, context) => {
  const message = findBodyTemplateError(template);
  if (message) context.addIssue({ code: 'custom', message });
});

/** functions/.env.example and docs/deployment.md describe each variable. */
export const environmentSchema = z.object({
  API_URL: httpUrlSchema
    .transform((url) => url.replace(/\/$/, ''))
    .refine((url) => url.endsWith('/v1'), 'must end in /v1'),
  INBOUND_MAIL_DOMAIN: hostNameSchema,
  MAIL_RELAY_SECRET: secretSchema.optional(),
  GATEWAY_CALLBACK_SECRET: secretSchema.optional(),
  BILLING_WEBHOOK_SECRET: secretSchema.optional(),

  PASSKEY_RELYING_PARTY_ID: hostNameSchema.optional(),
  PASSKEY_ORIGINS: textSchema.transform((list) => list.split(/[\s,]+/).filter(Boolean)).optional(),

  PUSH_GATEWAY_URL: httpUrlSchema.optional(),
  PUSH_GATEWAY_HEADERS: headersSchema.default({}),
  IOS_BUNDLE_ID: textSchema.optional(),

  SMS_GATEWAY_URL: httpUrlSchema.optional(),
  SMS_GATEWAY_HEADERS: headersSchema.default({}),
  SMS_GATEWAY_BODY: bodyTemplateSchema.optional(),

  VOICE_GATEWAY_URL: httpUrlSchema.optional(),
  VOICE_GATEWAY_HEADERS: headersSchema.default({}),
  VOICE_GATEWAY_BODY: bodyTemplateSchema.optional(),

  MAIL_SERVER_URL: textSchema.pipe(z.url({ protocol: /^smtps?$/, error: 'must be an smtp or smtps URL' })).optional(),
  MAIL_FROM: textSchema.includes('@', 'must contain a mail address').optional(),

  S3_BUCKET_URL: httpUrlSchema.optional(),
  S3_REGION: textSchema.default('us-east-1'),
  S3_ACCESS_KEY_ID: textSchema.optional(),
  S3_SECRET_ACCESS_KEY: textSchema.optional(),
});

/** The variables of one group are set together, or not at all. */
export const VARIABLE_GROUPS: (keyof z.infer<typeof environmentSchema>)[][] = [
  ['PASSKEY_RELYING_PARTY_ID', 'PASSKEY_ORIGINS'],
  ['PUSH_GATEWAY_URL', 'IOS_BUNDLE_ID'],
  ['SMS_GATEWAY_URL', 'SMS_GATEWAY_BODY'],
  ['VOICE_GATEWAY_URL', 'VOICE_GATEWAY_BODY'],
  ['MAIL_SERVER_URL', 'MAIL_FROM'],
  ['S3_BUCKET_URL', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
];
