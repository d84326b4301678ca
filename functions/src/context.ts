import type { Auth } from 'firebase-admin/auth';
import type { LookupFunction } from 'node:net';
import type { ObjectStore } from './adapters/object-store';
import type { Senders } from './adapters/senders';
import type { Database } from './db/database';

export interface Clock {
  now(): Date;
}

/** Fields hold ids and codes only: never a secret or an alert's text. */
export interface Logger {
  info(message: string, fields?: Record<string, unknown>): void;
  warn(message: string, fields?: Record<string, unknown>): void;
  error(message: string, fields?: Record<string, unknown>): void;
}

/** A null value turns its feature off, and the feature's routes then refuse every request. */
export interface ServerConfig {
  /** The public URL of the API, ending in `/v1`. */
  apiUrl: string;
  /** The domain of the sources' inbound addresses. */
  inboundMailDomain: string;
  /** Authenticates the SMTP relay to the raw-mail function. */
  mailRelaySecret: string | null;
  /** Authenticates the SMS and voice gateways' callbacks. */
  gatewayCallbackSecret: string | null;
  /** Verifies the signature of billing events. */
  billingWebhookSecret: string | null;
  passkeys: { relyingPartyId: string; origins: string[] } | null;
}

/** How the server reaches addresses that users or senders supply. */
export interface Network {
  /** Resolves the host of an outbound webhook. */
  lookup: LookupFunction;
  /** Private addresses that outbound webhooks may reach. Empty in production. */
  allowedPrivateAddresses: string[];
  /** Downloads the PEM chain that signs Alexa requests. The caller has validated `url`. */
  loadCertificateChain(url: string): Promise<string>;
  /** PEM roots that an Alexa certificate chain must lead to. Node's bundled roots if absent. */
  rootCertificates?: readonly string[];
}

/** Everything that server code takes from outside. Each entry point builds its own. */
export interface ServerContext {
  db: Database;
  auth: Auth;
  clock: Clock;
  logger: Logger;
  config: ServerConfig;
  senders: Senders;
  objectStore: ObjectStore;
  network: Network;
}
