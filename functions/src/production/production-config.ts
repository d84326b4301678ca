import { z } from 'zod';
import type { PushGatewayConfig } from '../adapters/gorush-push-sender';
import type { PhoneGatewayConfig } from '../adapters/http-phone-sender';
import { parseJson } from '../adapters/parse-json';
import type { S3Config } from '../adapters/s3-object-store';
import type { MailServerConfig } from '../adapters/smtp-mail-sender';
import type { ServerConfig } from '../context';
import { environmentSchema, VARIABLE_GROUPS } from './environment-schema';

export type Environment = Record<string, unknown>;

/** A null value leaves its adapter unconfigured. */
export interface ProductionConfig {
  server: ServerConfig;
  push: PushGatewayConfig | null;
  sms: PhoneGatewayConfig | null;
  voice: PhoneGatewayConfig | null;
  mail: MailServerConfig | null;
  s3: S3Config | null;
}

function createConfigError(errors: string[]): Error {
  return new Error(`Invalid configuration (see docs/deployment.md): ${errors.join('; ')}`);
}

/** Parses the value of SERVER_SECRETS. JSON.parse's own error would quote the secret. */
export function parseSecrets(text: string): Environment {
  const { data } = z.record(z.string(), z.unknown()).safeParse(parseJson(text));
  if (!data) throw createConfigError(['SERVER_SECRETS must be a JSON object']);
  return data;
}

function findIncompleteGroupErrors(environment: Environment): string[] {
  return VARIABLE_GROUPS.flatMap((names) => {
    const definedName = names.find((name) => name in environment);
    if (!definedName) return [];
    return names.filter((name) => !(name in environment)).map((name) => `${name} is required with ${definedName}`);
  });
}

/** Error messages name variables and never repeat their values, which may be secret. */
function parseVariables(environment: Environment): z.infer<typeof environmentSchema> {
  const definedVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => (value ?? '') !== ''));
  const { data, error } = environmentSchema.safeParse(definedVariables);
  const errors = [
    ...(error?.issues.map(({ path, message }) => `${path.join('.')} ${message}`) ?? []),
    ...findIncompleteGroupErrors(definedVariables),
  ];
  if (data && errors.length === 0) return data;
  throw createConfigError(errors);
}

function getIfComplete<Values extends object>(values: { [Key in keyof Values]: Values[Key] | undefined }) {
  return Object.values(values).includes(undefined) ? null : (values as Values);
}

export function parseProductionConfig(environment: Environment): ProductionConfig {
  const variables = parseVariables(environment);
  return {
    server: {
      apiUrl: variables.API_URL,
      inboundMailDomain: variables.INBOUND_MAIL_DOMAIN,
      mailRelaySecret: variables.MAIL_RELAY_SECRET ?? null,
      gatewayCallbackSecret: variables.GATEWAY_CALLBACK_SECRET ?? null,
      billingWebhookSecret: variables.BILLING_WEBHOOK_SECRET ?? null,
      passkeys: getIfComplete({
        relyingPartyId: variables.PASSKEY_RELYING_PARTY_ID,
        origins: variables.PASSKEY_ORIGINS,
      }),
    },
    push: getIfComplete({
      url: variables.PUSH_GATEWAY_URL,
      headers: variables.PUSH_GATEWAY_HEADERS,
      iosBundleId: variables.IOS_BUNDLE_ID,
    }),
    sms: getIfComplete({
      url: variables.SMS_GATEWAY_URL,
      headers: variables.SMS_GATEWAY_HEADERS,
      bodyTemplate: variables.SMS_GATEWAY_BODY,
    }),
    voice: getIfComplete({
      url: variables.VOICE_GATEWAY_URL,
      headers: variables.VOICE_GATEWAY_HEADERS,
      bodyTemplate: variables.VOICE_GATEWAY_BODY,
    }),
    mail: getIfComplete({ url: variables.MAIL_SERVER_URL, from: variables.MAIL_FROM }),
    s3: getIfComplete({
      bucketUrl: variables.S3_BUCKET_URL,
      region: variables.S3_REGION,
      accessKeyId: variables.S3_ACCESS_KEY_ID,
      secretAccessKey: variables.S3_SECRET_ACCESS_KEY,
    }),
  };
}
