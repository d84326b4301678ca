import { File, Paths } from 'expo-file-system';
import { generateId } from '@/lib/generate-id';
import { getMediaId, type LocalFile, type MediaStore } from '@/lib/services/media-store';

/** Has the form that the security rules require of a `photoUrl`. It is never requested. */
const MEDIA_URL = 'https://fake-media-store.invalid/v1/media';

const getStoredFile = (url: string) => new File(Paths.document, `media-${getMediaId(url)}`);

/** Keeps files in the app's document directory, so no other phone can read them. */
export class FakeMediaStore implements MediaStore {
  readonly uploadedFiles: LocalFile[] = [];

  async upload(file: LocalFile) {
    const url = `${MEDIA_URL}/${generateId()}`;
    const storedFile = getStoredFile(url);
    await new File(file.uri).copy(storedFile);
    this.uploadedFiles.push(file);
    return { url, sizeBytes: storedFile.size };
  }

  async get(url: string) {
    const { exists, uri } = getStoredFile(url);
    if (!exists) throw new Error(`no file is stored for url=${url}`);
    return { uri };
  }
}
