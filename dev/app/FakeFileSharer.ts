import type { FileSharer, SharedFile } from '@/lib/services/file-sharer';

/** Records files instead of opening the share sheet. */
export class FakeFileSharer implements FileSharer {
  readonly sharedFiles: SharedFile[] = [];

  async share(file: SharedFile) {
    this.sharedFiles.push(file);
  }
}
