import { attachPhotoEndpoint, downloadMediaEndpoint, uploadMediaEndpoint } from '@/domain/api/media-endpoints';
import { generateId } from '@/functions/src/identifiers';
import { storeMedia } from '@/functions/src/services/media/store-media';
import { createJpegBytes } from '../gateways/media-samples';
import { arrangeAlert } from './alert-samples';
import { defineSample, type SampleFixture } from './route-sample';

async function arrangePhoto({ server, team: { teamId } }: SampleFixture) {
  const { id } = await storeMedia(server.context, { teamId, bytes: createJpegBytes(generateId()) });
  return { mediaId: id };
}

export const mediaSamples = [
  defineSample(uploadMediaEndpoint, () => ({ rawBody: createJpegBytes(generateId()) })),
  defineSample(downloadMediaEndpoint, async (fixture) => ({ params: await arrangePhoto(fixture) })),
  defineSample(attachPhotoEndpoint, async (fixture) => ({
    ...(await arrangeAlert(fixture)),
    body: await arrangePhoto(fixture),
  })),
];
