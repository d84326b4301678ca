import { idSchema } from '@/domain/primitives';

export interface LocalFile {
  uri: string;
  mime: string;
}

/** A source for expo-image or expo-video. */
export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface MediaStore {
  /** Rejects with an `ApiError` when the file was not stored. */
  upload(file: LocalFile): Promise<{ url: string; sizeBytes: number }>;
  /** Rejects when `url` is not the URL of a stored file. */
  get(url: string): Promise<MediaSource>;
}

/** Returns the id in a stored file's URL, which ends in `/media/<id>`. */
export function getMediaId(url: string): string {
  const { data: mediaId } = idSchema.safeParse(url.match(/\/media\/([^/]+)$/)?.[1]);
  if (mediaId === undefined) throw new Error(`expected a URL that ends in /media/<id>, got url=${url}`);
  return mediaId;
}
