import type { Alert } from '@/domain/alert';
import { useAlertActions } from '@/hooks/outbox/useOutbox';
import { isQueued } from '@/lib/outbox/outbox-action';
import { AlertMap } from './AlertMap';
import { AlertPhoto } from './AlertPhoto';
import { AudioPlayer } from './AudioPlayer';
import { LocalPhotoRow } from './LocalPhotoRow';

/** The alert's map and attachments, including a position or photo that is still in the Outbox. */
export function AlertMedia({ alert }: { alert: Alert }) {
  const actions = useAlertActions(alert.id);
  const { lat, lon } = actions.find((action) => action.type === 'setAlertLocation')?.payload ?? alert;
  const unsentPhotos = actions.filter(isQueued).filter((action) => action.type === 'attachPhoto');
  return (
    <>
      {lat !== null && lon !== null && <AlertMap lat={lat} lon={lon} />}
      {alert.attachments.map((attachment) =>
        attachment.kind === 'audio' ? (
          <AudioPlayer key={attachment.id} attachment={attachment} />
        ) : (
          <AlertPhoto key={attachment.id} attachment={attachment} />
        ),
      )}
      {unsentPhotos.map(({ id, payload, status }) => (
        <LocalPhotoRow
          key={id}
          photo={payload.photo}
          title={status === 'waiting' ? 'Photo not sent yet' : 'Sending photo…'}
          subtitle={status === 'waiting' ? 'It is sent when you reconnect' : 'The alert does not wait for it'}
        />
      ))}
    </>
  );
}
