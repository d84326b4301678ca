import type { LocalFile, MediaStore } from '@/lib/services/media-store';

/** Leaves each file where it is on this phone. */
export class FakeMediaStore implements MediaStore {
  readonly uploadedFiles: LocalFile[] = [];

  async upload(file: LocalFile) {
    this.uploadedFiles.push(file);
    return { url: file.uri, sizeBytes: 0 };
  }

  async get(url: string) {
    return { uri: url };
  }
}
