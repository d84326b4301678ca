import { getAlertsCollection } from '@/domain/collections';
import { HOUR_MS } from '@/domain/primitives';
import type { Source } from '@/domain/source';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../db/run-transaction';
import { describeError } from '../../describe-error';
import type { MailFile } from '../../inbound/mail/mail-content';
import { createSkippedFileParam, parseMail } from '../../inbound/mail/parse-mail';
import { updateAlert } from '../alerts/alert-documents';
import { storeMedia } from '../media/store-media';
import { acceptEvents, reportRefusal } from './accept-events';

/** Covers a mail server's first retries. After it, a device's identical mail counts as a new alarm. */
const REDELIVERY_PERIOD_MS = HOUR_MS;

/** A file that cannot be stored becomes a note on the alert. A redelivery adds nothing twice. */
async function attachAudio(context: ServerContext, teamId: string, alertId: string, file: MailFile): Promise<void> {
  const note = createSkippedFileParam(file, 'The file could not be stored.');
  const media = await storeMedia(context, { teamId, bytes: file.bytes }).catch((error) => {
    context.logger.error('mail audio not stored', { teamId, alertId, ...describeError(error) });
    return null;
  });

  await runTransaction(context, async (transaction) => {
    const alert = await transaction.getRequired(getAlertsCollection(teamId), alertId);
    const otherParams = alert.params.filter(({ key, value }) => key !== note.key || value !== note.value);
    if (!media) {
      updateAlert(transaction, alert, { params: [...otherParams, note] });
    } else if (!alert.attachments.some(({ id }) => id === media.id)) {
      updateAlert(transaction, alert, {
        params: otherParams,
        attachments: [...alert.attachments, { ...media, alertId }],
      });
    }
  });
}

/** The alert is committed and notified before its audio is stored, so a slow object store cannot delay it. */
export async function receiveMail(
  context: ServerContext,
  source: Source,
  message: Buffer,
): Promise<{ alertIds: string[] }> {
  const mail = await parseMail(message);
  if (mail.status === 'refused') throw await reportRefusal(context, source, mail.code);
  if (mail.status === 'automatic_reply') return { alertIds: [] };

  const { alertIds } = await acceptEvents(context, {
    source,
    events: [mail.event],
    redeliveryPeriodMs: REDELIVERY_PERIOD_MS,
  });
  for (const alertId of alertIds) {
    for (const file of mail.audioFiles) await attachAudio(context, source.teamId, alertId, file);
  }
  return { alertIds };
}
