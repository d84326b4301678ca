import { createJpegBytes, createMp3Bytes } from '@/__tests__/support/gateways/media-samples';
import { setUpTestServer } from '@/__tests__/support/set-up-test-server';
import type { SampleMember } from '@/dev/server/create-sample-team';
import { closeAlertEndpoint, createAlertEndpoint, getAlertEndpoint } from '@/domain/api/alert-endpoints';
import { attachPhotoEndpoint, uploadMediaEndpoint } from '@/domain/api/media-endpoints';
import { MAX_MEDIA_BYTES, mediaSchema } from '@/domain/media';
import { unconfiguredObjectStore } from '@/functions/src/adapters/unconfigured';

const server = setUpTestServer();
let ana: SampleMember;
let ben: SampleMember;

async function createMembers(): Promise<[SampleMember, SampleMember]> {
  const [first, second] = (await server.createTeam({ memberCount: 2 })).members;
  if (!second) throw new Error('the sample team has fewer than two members');
  return [first, second];
}

beforeEach(async () => {
  [ana, ben] = await createMembers();
});

function postMedia(bytes: Buffer<ArrayBuffer>, member = ana) {
  const headers = { Authorization: `Bearer ${member.apiKey}`, 'Content-Type': 'image/png' };
  return fetch(server.apiUrl + uploadMediaEndpoint.path, { method: 'POST', headers, body: bytes });
}

async function uploadMedia(bytes: Buffer<ArrayBuffer>, member = ana) {
  return mediaSchema.parse(await (await postMedia(bytes, member)).json());
}

function downloadMedia(url: string, member: SampleMember, headers: Record<string, string> = {}) {
  return fetch(url, { headers: { Authorization: `Bearer ${member.apiKey}`, ...headers } });
}

describe('upload', () => {
  test('takes the type from the content, not from the declared type', async () => {
    expect(await uploadMedia(createMp3Bytes(500))).toMatchObject({ kind: 'audio', mime: 'audio/mpeg', sizeBytes: 500 });
  });

  test('returns the same file when it is repeated', async () => {
    expect(await uploadMedia(createJpegBytes())).toEqual(await uploadMedia(createJpegBytes()));
  });

  test.each([
    [MAX_MEDIA_BYTES, 201],
    [MAX_MEDIA_BYTES + 1, 413],
  ])('answers a file of %i bytes with %i', async (byteCount, status) => {
    expect((await postMedia(createMp3Bytes(byteCount))).status).toBe(status);
  });

  test('refuses a file that is no photo or mp3', async () => {
    expect((await postMedia(Buffer.from('<html></html>'))).status).toBe(415);
  });

  test('refuses a caller who is not signed in', async () => {
    expect(await server.request(null, uploadMediaEndpoint)).toMatchObject({ status: 401 });
  });

  test('says so when no store is configured', async () => {
    server.context.objectStore = unconfiguredObjectStore;

    expect(await (await postMedia(createJpegBytes())).json()).toMatchObject({
      error: { code: 'media_not_configured' },
    });
  });

  test('answers 503 while the store is down', async () => {
    server.context.objectStore = { ...server.context.objectStore, put: () => Promise.reject(new Error('store down')) };

    expect((await postMedia(createJpegBytes())).status).toBe(503);
    expect(server.takeErrorLogs()).toHaveLength(1);
  });
});

describe('download', () => {
  const audio = createMp3Bytes(1000);

  test('gives a teammate the whole file', async () => {
    const response = await downloadMedia((await uploadMedia(audio)).url, ben);

    expect(Buffer.from(await response.arrayBuffer())).toEqual(audio);
  });

  test('keeps the file out of shared caches, and keeps a browser from running it', async () => {
    const response = await downloadMedia((await uploadMedia(audio)).url, ben);

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'audio/mpeg',
      'cache-control': expect.stringContaining('private'),
      'content-security-policy': expect.stringContaining('sandbox'),
      'x-content-type-options': 'nosniff',
    });
  });

  test.each([
    ['bytes=0-1', 0, 1],
    ['bytes=900-', 900, 999],
    ['bytes=-128', 872, 999],
    ['bytes=500-5000', 500, 999],
  ])('serves the range %s', async (range, start, end) => {
    const response = await downloadMedia((await uploadMedia(audio)).url, ben, { Range: range });

    expect([response.status, response.headers.get('content-range')]).toEqual([206, `bytes ${start}-${end}/1000`]);
    expect(Buffer.from(await response.arrayBuffer())).toEqual(audio.subarray(start, end + 1));
  });

  test('answers a range past the end with 416 and the size', async () => {
    const response = await downloadMedia((await uploadMedia(audio)).url, ben, { Range: 'bytes=1000-' });

    expect([response.status, response.headers.get('content-range')]).toEqual([416, 'bytes */1000']);
  });

  test('refuses a caller who is not signed in', async () => {
    expect((await fetch((await uploadMedia(audio)).url)).status).toBe(401);
  });

  test("hides the file from another team's member", async () => {
    const [outsider] = await createMembers();

    expect((await downloadMedia((await uploadMedia(audio)).url, outsider)).status).toBe(404);
  });
});

describe('attaching a photo', () => {
  let params: { alertId: string };

  beforeEach(async () => {
    params = { alertId: (await server.call(ana, createAlertEndpoint, { body: { title: 'Leak in hall B' } })).id };
    server.takeSends();
  });

  function attachMedia({ id }: { id: string }, member = ana) {
    return server.request(member, attachPhotoEndpoint, { params, body: { mediaId: id } });
  }

  test('adds it to the alert once, however often the request is repeated', async () => {
    const photo = await uploadMedia(createJpegBytes());

    await attachMedia(photo);
    await attachMedia(photo);

    expect((await server.call(ben, getAlertEndpoint, { params })).attachments).toEqual([{ ...photo, ...params }]);
  });

  test('succeeds after the alert was closed', async () => {
    await server.call(ben, closeAlertEndpoint, { params });

    expect(await attachMedia(await uploadMedia(createJpegBytes()))).toMatchObject({ status: 200 });
  });

  test('is refused to a member who did not raise the alert', async () => {
    expect(await attachMedia(await uploadMedia(createJpegBytes()), ben)).toMatchObject({ status: 403 });
  });

  test('is refused for audio', async () => {
    expect(await attachMedia(await uploadMedia(createMp3Bytes()))).toMatchObject({ status: 400 });
  });

  test("is refused for another team's photo", async () => {
    const [outsider] = await createMembers();

    expect(await attachMedia(await uploadMedia(createJpegBytes(), outsider))).toMatchObject({ status: 400 });
  });

  test('is refused for a sixth photo', async () => {
    for (const content of 'abcde') await attachMedia(await uploadMedia(createJpegBytes(content)));

    expect(await attachMedia(await uploadMedia(createJpegBytes('f')))).toMatchObject({ status: 409 });
  });
});
