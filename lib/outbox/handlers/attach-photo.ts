import { attachPhotoEndpoint } from '@/domain/api/media-endpoints';
import type { ActionHandler } from '@/lib/outbox/action-handler';
import { getMediaId, type LocalFile } from '@/lib/services/media-store';

/** Both requests are safe to repeat, since a file's id is the hash of its content. */
export const attachPhotoHandler: ActionHandler<{ alertId: string; photo: LocalFile }> = {
  async send({ alertId, photo }, { services: { api, mediaStore } }) {
    const { url } = await mediaStore.upload(photo);
    await api.call(attachPhotoEndpoint, { params: { alertId }, body: { mediaId: getMediaId(url) } });
  },
};
