import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as structuredLogger from 'firebase-functions/logger';
import { createGorushPushSender } from '../adapters/gorush-push-sender';
import { createHttpPhoneSender } from '../adapters/http-phone-sender';
import { publicNetwork } from '../adapters/public-network';
import { createS3ObjectStore } from '../adapters/s3-object-store';
import { createSmtpMailSender } from '../adapters/smtp-mail-sender';
import { unconfiguredObjectStore, unconfiguredSender } from '../adapters/unconfigured';
import type { Logger, ServerContext } from '../context';
import { createDatabase } from '../db/database';
import { type Environment, parseProductionConfig } from './production-config';

/** Throws an error that names each missing or invalid variable of `environment`. */
export function createProductionContext(
  environment: Environment = process.env,
  logger: Logger = structuredLogger,
): ServerContext {
  const { server, push, sms, voice, mail, s3 } = parseProductionConfig(environment);
  const app = initializeApp();
  return {
    db: createDatabase(getFirestore(app)),
    auth: getAuth(app),
    clock: { now: () => new Date() },
    logger,
    config: server,
    senders: {
      push: push ? createGorushPushSender(push, logger) : unconfiguredSender,
      sms: sms ? createHttpPhoneSender('sms', sms, logger) : unconfiguredSender,
      voice: voice ? createHttpPhoneSender('voice', voice, logger) : unconfiguredSender,
      mail: mail ? createSmtpMailSender(mail, logger) : unconfiguredSender,
    },
    objectStore: s3 ? createS3ObjectStore(s3) : unconfiguredObjectStore,
    network: publicNetwork,
  };
}
